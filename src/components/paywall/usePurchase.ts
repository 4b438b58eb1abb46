import { useState } from 'react';

import { useCreateSubscriptionMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { toRequestError } from '@/src/data/requestError';
import type { PlanId, StoreEntitlement } from '@/src/services/billing/BillingService';
import { useServices } from '@/src/services/ServicesContext';

type Action = 'purchase' | 'restore';

type Purchase = {
  pendingAction: Action | null;
  errorMessage: string | null;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchase: () => Promise<void>;
};

const STORE_FAILURE_MESSAGES: Record<Action, string> = {
  purchase: 'The store couldn’t complete the purchase. Please try again.',
  restore: 'The store couldn’t be reached. Please try again.',
};
const NOTHING_TO_RESTORE_MESSAGE = 'We found no active subscription for your store account.';
const UNCONFIRMED_MESSAGE =
  'The store has your purchase, but we couldn’t confirm it yet. Check your connection, then choose Restore purchase.';

/** Gets a receipt from the store and has the server verify it, then calls `onUnlocked`. */
export function usePurchase(onUnlocked: () => void): Purchase {
  const { billing } = useServices();
  const [createSubscription] = useCreateSubscriptionMutation();
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function verifyReceipt(action: Action, purchase: StoreEntitlement | null): Promise<void> {
    if (!purchase) {
      // A purchase without a result was canceled by the user.
      if (action === 'restore') setErrorMessage(NOTHING_TO_RESTORE_MESSAGE);
      return;
    }
    const { data, error } = await createSubscription({
      subscriptionRequest: { receipt: purchase.receipt },
    });
    if (error) {
      const isRefused = (toRequestError(error).status ?? 500) < 500;
      setErrorMessage(isRefused ? getErrorMessage(error) : UNCONFIRMED_MESSAGE);
    } else if (data.premium) onUnlocked();
    else setErrorMessage(NOTHING_TO_RESTORE_MESSAGE);
  }

  async function runAction(
    action: Action,
    storeRequest: Promise<StoreEntitlement | null>,
  ): Promise<void> {
    setPendingAction(action);
    setErrorMessage(null);
    await storeRequest.then(
      (purchase) => verifyReceipt(action, purchase),
      () => setErrorMessage(STORE_FAILURE_MESSAGES[action]),
    );
    setPendingAction(null);
  }

  return {
    pendingAction,
    errorMessage,
    purchasePlan: (planId) => runAction('purchase', billing.purchase(planId)),
    restorePurchase: () => runAction('restore', billing.restore()),
  };
}
