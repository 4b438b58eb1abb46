import type { BillingService } from './BillingService';

/** No store vendor ships, so a production build has no plans and offers class and license codes. */
export const unavailableBillingService: BillingService = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`Cannot purchase planId "${planId}": this build has no store.`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
