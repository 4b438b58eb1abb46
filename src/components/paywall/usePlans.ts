import { useEffect, useState } from 'react';

import type { Plan } from '@/src/services/billing/BillingService';
import { useServices } from '@/src/services/ServicesContext';

export type PlansState = { status: 'loading' | 'failed' | 'loaded'; plans: Plan[] };

const LOADING: PlansState = { status: 'loading', plans: [] };

export function usePlans(): PlansState & { reloadPlans: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING);

  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getPlans().then(
      (plans) => setState({ status: 'loaded', plans }),
      () => setState({ status: 'failed', plans: [] }),
    );
  }, [billing, state.status]);

  return { ...state, reloadPlans: () => setState(LOADING) };
}
