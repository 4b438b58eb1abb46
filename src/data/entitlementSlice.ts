import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isAfter } from 'date-fns/isAfter';
import { z } from 'zod';

import { api, type Entitlement } from './api';
import { persistSlice } from './persistSlice';
import { getServerTime } from './serverClockSlice';
import type { RootState } from './store';

type EntitlementState = { latest: Entitlement | null };

const initialState: EntitlementState = { latest: null };

const entitlementSchema = z.object({
  premium: z.boolean(),
  subscription: z
    .object({ planId: z.string(), expiresAt: z.string(), active: z.boolean() })
    .nullable(),
  licenses: z.array(
    z.object({
      institutionName: z.string(),
      endsAt: z.string(),
      trial: z.boolean(),
      active: z.boolean(),
    }),
  ),
});

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(
        api.endpoints.getEntitlement.matchFulfilled,
        api.endpoints.createSubscription.matchFulfilled,
        api.endpoints.redeemLicenseCode.matchFulfilled,
      ),
      (_state, { payload }) => ({ latest: payload }),
    );
  },
  selectors: { selectEntitlement: (state) => state.latest },
});

export const { selectEntitlement } = entitlementSlice.selectors;

/** The server's last answer, which lapses when its subscription and licenses have all ended. */
export function selectHasPremium(state: RootState): boolean {
  const entitlement = selectEntitlement(state);
  if (!entitlement?.premium) return false;
  const endTimes = [
    entitlement.subscription?.expiresAt,
    ...entitlement.licenses.filter(({ active }) => active).map(({ endsAt }) => endsAt),
  ];
  return endTimes.some((endTime) => endTime && isAfter(endTime, getServerTime(state)));
}

export const entitlementReducer = persistSlice(entitlementSlice, {
  schema: z.object({ latest: entitlementSchema.nullable() }),
});
