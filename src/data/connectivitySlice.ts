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
  initialState: { isOnline: true },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(wentOnline, () => ({ isOnline: true }))
      .addCase(wentOffline, () => ({ isOnline: false }));
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { selectIsOnline } = connectivitySlice.selectors;
export const connectivityReducer = connectivitySlice.reducer;
