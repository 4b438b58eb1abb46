import type { Plan, PlanId } from '@/src/services/billing/BillingService';

export const PLAN_PERIODS: Record<PlanId, string> = { annual: 'year', monthly: 'month' };

const MONTHS_PER_YEAR = 12;

export function formatPrice({ price, currencyCode }: Omit<Plan, 'id'>): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
    price,
  );
}

export function describeBilling(plan: Plan): string {
  if (plan.id === 'monthly') return 'Billed every month';
  return `${formatPrice({ ...plan, price: plan.price / MONTHS_PER_YEAR })} a month, billed yearly`;
}

/** Returns what `plan` saves against paying monthly, in whole percent rounded down. */
export function getSavingsPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'annual' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR)));
}
