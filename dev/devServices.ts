import { productionServices, type Services } from '@/src/services/ServicesContext';

import { createFakeBillingService } from './billing/fakeBillingService';
import { createFakeTransport, isFakeHost } from './simulator/fakeTransport';

const fakeTransport = createFakeTransport();
const realTransport = productionServices.simulatorTransport;

export const devServices: Services = {
  ...productionServices,
  billing: createFakeBillingService(),
  simulatorTransport: {
    ...realTransport,
    open: (host, listener) =>
      (isFakeHost(host) ? fakeTransport : realTransport).open(host, listener),
  },
};
