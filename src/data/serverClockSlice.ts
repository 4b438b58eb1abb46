import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { persistSlice } from './persistSlice';

/** The `Date` header is truncated to seconds and arrives late, so smaller differences are noise. */
const TOLERANCE_MS = 2000;

const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {
    serverTimeReceived(
      state,
      { payload }: PayloadAction<{ serverTime: number; deviceTime: number }>,
    ) {
      const offsetMs = payload.serverTime - payload.deviceTime;
      if (Math.abs(offsetMs - state.offsetMs) > TOLERANCE_MS) state.offsetMs = offsetMs;
    },
  },
  selectors: { selectServerOffsetMs: (state) => state.offsetMs },
});

export const { serverTimeReceived } = serverClockSlice.actions;
export const { selectServerOffsetMs } = serverClockSlice.selectors;

/** Returns the device's time, corrected by the last known offset of the server's clock. */
export function getServerTime(state: Parameters<typeof selectServerOffsetMs>[0]): Date {
  return new Date(Date.now() + selectServerOffsetMs(state));
}

export const serverClockReducer = persistSlice(serverClockSlice, {
  schema: z.object({ offsetMs: z.number() }),
  keepOnSignOut: true,
});
