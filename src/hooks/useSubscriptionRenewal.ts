import { useEffect } from 'react';

import { useCreateSubscriptionMutation } from '@/src/data/api';
import { useServices } from '@/src/services/ServicesContext';

import { useEntitlement } from './useEntitlement';

/** Sends the store's current receipt when the server takes the account's subscription for ended. */
export function useSubscriptionRenewal(): void {
  const { billing } = useServices();
  const [createSubscription] = useCreateSubscriptionMutation();
  const hasEnded = useEntitlement().entitlement?.subscription?.active === false;

  useEffect(() => {
    if (!hasEnded) return;
    billing.getEntitlement().then(
      (purchase) =>
        purchase && createSubscription({ subscriptionRequest: { receipt: purchase.receipt } }),
      // The Paywall's Restore action repeats the request, and shows the error.
      () => undefined,
    );
  }, [hasEnded, billing, createSubscription]);
}
