import { combineReducers } from '@reduxjs/toolkit';

import { api } from './api';
import { connectivityReducer } from './connectivitySlice';
import { serverClockReducer } from './serverClockSlice';
import { pendingLinkReducer } from './session/pendingLinkSlice';
import { sessionReducer } from './session/sessionSlice';
import { submissionsReducer } from './submissions/submissionsSlice';

/** Each key equals its slice's `name`, which the slice's selectors rely on. */
export const rootReducer = combineReducers({
  api: api.reducer,
  connectivity: connectivityReducer,
  pendingLink: pendingLinkReducer,
  serverClock: serverClockReducer,
  session: sessionReducer,
  submissions: submissionsReducer,
});
