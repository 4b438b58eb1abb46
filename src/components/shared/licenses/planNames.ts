import type { PlanId } from '@/src/services/billing/BillingService';

export const PLAN_NAMES: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };
