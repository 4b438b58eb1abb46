import {
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { deleteAllMediaFiles } from '@/src/storage/mediaFiles';

import { addTagTypes, api } from './api';
import { removeAttemptAudio } from './attempts/attemptActions';
import { selectLatestResult } from './attempts/attemptsSlice';
import { clearConditionalResponses } from './conditionalRequests';
import { selectEntitlement } from './entitlementSlice';
import { rootReducer } from './rootReducer';
import { selectIsSignedIn } from './session/sessionSlice';
import { signedOut } from './session/signedOut';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export type RestoredStore = { store: AppStore; persistor: Persistor };

function hasAccessChanged(state: RootState, previousState: RootState): boolean {
  const current = selectEntitlement(state);
  const previous = selectEntitlement(previousState);
  return current !== null && previous !== null && current.premium !== previous.premium;
}

function createStore(): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  // The reset also aborts requests in flight, so no late response refills a cleared slice.
  listeners.startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  listeners.startListening({ actionCreator: signedOut, effect: deleteAllMediaFiles });
  listeners.startListening({ actionCreator: signedOut, effect: clearConditionalResponses });
  // What the server returns depends on the entitlement, so a change makes every query stale.
  listeners.startListening({
    predicate: (_action, state, previousState) => hasAccessChanged(state, previousState),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([...addTagTypes])),
  });
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectLatestResult(state)?.id !== selectLatestResult(previousState)?.id,
    effect: (_action, { dispatch }) => dispatch(removeAttemptAudio()),
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk the whole catalog and its waveforms on every action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}

/** A restored backup has an account's data without its session, which never leaves its device. */
function clearOrphanedData(store: AppStore): void {
  const state = store.getState();
  if (!selectIsSignedIn(state) && selectEntitlement(state) !== null) store.dispatch(signedOut());
}

/** Creates the store and resolves once every persisted slice has been read. */
export function restoreStore(): Promise<RestoredStore> {
  const store = createStore();
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => {
      clearOrphanedData(store);
      resolve({ store, persistor });
    });
  });
}
