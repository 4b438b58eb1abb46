import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { deleteExportFiles } from '@/src/storage/exportFiles';
import { deleteAllMediaFiles } from '@/src/storage/mediaFiles';

import { addTagTypes, api } from './api';
import { removeAttemptMedia } from './attempts/attemptActions';
import { selectLatestResult } from './attempts/attemptsSlice';
import { restoreAttempts, suspendAttempts } from './attempts/suspendedAttemptsSlice';
import { clearConditionalResponses } from './conditionalRequests';
import { selectEntitlement } from './entitlementSlice';
import { isSessionStarted } from './session/sessionSlice';
import { signedOut } from './session/signedOut';
import type { AppDispatch, RootState } from './store';

function hasAccessChanged(state: RootState, previousState: RootState): boolean {
  const current = selectEntitlement(state);
  const previous = selectEntitlement(previousState);
  return current !== null && previous !== null && current.premium !== previous.premium;
}

/** Returns the middleware that runs the side effects of state changes. */
export function createListeners(): Middleware {
  const { startListening, middleware } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    actionCreator: signedOut,
    effect: ({ payload: expiry }, { dispatch, getOriginalState }) => {
      if (expiry) dispatch(suspendAttempts(expiry.accountId, getOriginalState()));
      // The reset also aborts requests in flight, so no late response refills a cleared slice.
      dispatch(api.util.resetApiState());
    },
  });
  for (const effect of [clearConditionalResponses, deleteAllMediaFiles, deleteExportFiles]) {
    startListening({ actionCreator: signedOut, effect });
  }
  startListening({
    matcher: isSessionStarted,
    effect: ({ payload }, { dispatch }) => dispatch(restoreAttempts(payload.user.id)),
  });
  // What the server returns depends on the entitlement, so a change makes every query stale.
  startListening({
    predicate: (_action, state, previousState) => hasAccessChanged(state, previousState),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([...addTagTypes])),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectLatestResult(state)?.id !== selectLatestResult(previousState)?.id,
    effect: (_action, { dispatch }) => dispatch(removeAttemptMedia()),
  });

  return middleware;
}
