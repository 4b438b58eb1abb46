import { createContext, use } from 'react';

import type { BillingService } from './billing/BillingService';
import { unavailableBillingService } from './billing/unavailableBillingService';
import type { SimulatorTransport } from './simulator/SimulatorTransport';
import { webSocketTransport } from './simulator/webSocketTransport';

/** The services for which the dev entry and the tests provide stand-ins. */
export type Services = {
  billing: BillingService;
  simulatorTransport: SimulatorTransport;
};

export const productionServices: Services = {
  billing: unavailableBillingService,
  simulatorTransport: webSocketTransport,
};

export const ServicesContext = createContext<Services>(productionServices);

export function useServices(): Services {
  return use(ServicesContext);
}
