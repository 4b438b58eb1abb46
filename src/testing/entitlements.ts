import type { Entitlement } from '@/src/data/api';

/** Responses for `GET /me/entitlement`. */
export const freeEntitlement: Entitlement = { premium: false, subscription: null, licenses: [] };

export const premiumEntitlement: Entitlement = {
  premium: true,
  subscription: { planId: 'annual', expiresAt: '2100-01-01T00:00:00Z', active: true },
  licenses: [],
};
