import { createSlice } from '@reduxjs/toolkit';

import { baseApi } from './baseApi';

/** These are RTK Query's own actions, so that a reconnection also refetches active queries. */
export const {
  onOnline: wentOnline,
  onOffline: wentOffline,
  onFocus: appForegrounded,
  onFocusLost: appBackgrounded,
} = baseApi.internalActions;

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, foregroundCount: 0 },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(wentOnline, (state) => ({ ...state, isOnline: true }))
      .addCase(wentOffline, (state) => ({ ...state, isOnline: false }))
      .addCase(appForegrounded, (state) => {
        state.foregroundCount += 1;
      });
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    /** How often the app has returned to the foreground. */
    selectForegroundCount: (state) => state.foregroundCount,
  },
});

export const { selectIsOnline, selectForegroundCount } = connectivitySlice.selectors;
export const connectivityReducer = connectivitySlice.reducer;
