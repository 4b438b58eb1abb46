export type PlanId = 'monthly' | 'annual';

export type Plan = {
  id: PlanId;
  /** In major units of `currencyCode`, per billing period. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
};

/** The store's proof of purchase. It grants nothing until the server has verified it. */
export type StoreEntitlement = { id: 'premium'; planId: PlanId; receipt: string };

/** An app store's subscriptions. Each method rejects when the store cannot be reached. */
export interface BillingService {
  /** Resolves to an empty array where nothing can be bought. */
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels the store's payment sheet. */
  purchase(planId: PlanId): Promise<StoreEntitlement | null>;
  /** Asks the store for the purchases of its signed-in account. */
  restore(): Promise<StoreEntitlement | null>;
  /** Returns the purchase that this device knows of, without prompting the user. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}
