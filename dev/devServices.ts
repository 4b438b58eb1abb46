import { productionServices, type Services } from '@/src/services/ServicesContext';

import { createFakeBillingService } from './billing/fakeBillingService';

export const devServices: Services = {
  ...productionServices,
  billing: createFakeBillingService(),
};
