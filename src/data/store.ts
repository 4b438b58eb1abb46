import {
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import { persistStore, type Persistor } from 'redux-persist';

import { deleteAllMediaFiles } from '@/src/storage/mediaFiles';

import { api } from './api';
import { selectEntitlement } from './entitlementSlice';
import { createListeners } from './listeners';
import { selectCachedFiles } from './media/mediaCacheSlice';
import { rootReducer } from './rootReducer';
import { selectIsSignedIn } from './session/sessionSlice';
import { signedOut } from './session/signedOut';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export type RestoredStore = { store: AppStore; persistor: Persistor };

function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk the whole catalog and its waveforms on every action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(createListeners())
        .concat(api.middleware),
  });
}

function clearOrphanedData(store: AppStore): void {
  const state = store.getState();
  // The secure store loses the session when Android invalidates its key.
  if (!selectIsSignedIn(state) && selectEntitlement(state) !== null) store.dispatch(signedOut());
  // An iOS backup restores the media files without AsyncStorage, which holds their index.
  if (isEmpty(selectCachedFiles(state))) deleteAllMediaFiles().catch(console.warn);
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
