import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { BillingService, Plan, StoreEntitlement } from '@/src/services/billing/BillingService';

const PURCHASE_KEY = 'fakeBilling.purchase';
const BEHAVIOR_KEY = 'fakeBilling.behavior';

const PLANS: Plan[] = [
  { id: 'annual', price: 59.99, currencyCode: 'USD' },
  { id: 'monthly', price: 9.99, currencyCode: 'USD' },
];

const behaviorSchema = z.object({
  delayMs: z.number().default(0),
  failingMethods: z
    .array(z.enum(['getPlans', 'purchase', 'restore', 'getEntitlement']))
    .default([]),
});

/** Applies the delay and the failures stored under `BEHAVIOR_KEY` to one call. */
async function simulateStoreCall(method: keyof BillingService): Promise<void> {
  const behavior = behaviorSchema.parse(
    JSON.parse((await AsyncStorage.getItem(BEHAVIOR_KEY)) ?? '{}'),
  );
  await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
  if (behavior.failingMethods.includes(method)) {
    throw new Error(`The fake store is set to fail ${method}().`);
  }
}

async function readPurchase(): Promise<StoreEntitlement | null> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? 'null');
}

/** A store that keeps its one purchase on the device, as a store account outlives a sign-out. */
export function createFakeBillingService(): BillingService {
  return {
    async getPlans() {
      await simulateStoreCall('getPlans');
      return PLANS;
    },
    async purchase(planId) {
      await simulateStoreCall('purchase');
      const purchase: StoreEntitlement = {
        id: 'premium',
        planId,
        receipt: `fake:${planId}:${randomUUID()}`,
      };
      await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return purchase;
    },
    async restore() {
      await simulateStoreCall('restore');
      return readPurchase();
    },
    async getEntitlement() {
      await simulateStoreCall('getEntitlement');
      return readPurchase();
    },
  };
}
