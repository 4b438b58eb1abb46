import { useEffect } from 'react';

import { useCreateSubscriptionMutation } from '@/src/data/api';
import { selectForegroundCount } from '@/src/data/connectivitySlice';
import { useServices } from '@/src/services/ServicesContext';

import { useEntitlement } from './useEntitlement';
import { useIsOnline } from './useIsOnline';
import { useAppSelector } from './useStore';

/**
 * Sends the store's current receipt when the server reports the account's subscription as ended,
 * and again on each reconnection and return to the foreground until it is active.
 */
export function useSubscriptionRenewal(): void {
  const { billing } = useServices();
  const [createSubscription] = useCreateSubscriptionMutation();
  const hasEnded = useEntitlement().entitlement?.subscription?.active === false;
  const isOnline = useIsOnline();
  const foregroundCount = useAppSelector(selectForegroundCount);

  useEffect(() => {
    if (!hasEnded || !isOnline) return;
    billing.getEntitlement().then(
      (purchase) =>
        purchase && createSubscription({ subscriptionRequest: { receipt: purchase.receipt } }),
      // The Paywall's Restore action repeats the request, and shows the error.
      () => undefined,
    );
  }, [hasEnded, isOnline, foregroundCount, billing, createSubscription]);
}
