import { createContext, use } from 'react';

import type { BillingService } from './billing/BillingService';
import { unavailableBillingService } from './billing/unavailableBillingService';

/** The services for which the dev entry and the tests provide stand-ins. */
export type Services = {
  billing: BillingService;
};

export const productionServices: Services = {
  billing: unavailableBillingService,
};

export const ServicesContext = createContext<Services>(productionServices);

export function useServices(): Services {
  return use(ServicesContext);
}
