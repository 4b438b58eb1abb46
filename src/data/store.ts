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

import { api } from './api';
import { rootReducer } from './rootReducer';
import { signedOut } from './session/signedOut';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export type RestoredStore = { store: AppStore; persistor: Persistor };

function createStore(): AppStore {
  const listeners = createListenerMiddleware();
  // The reset also aborts requests in flight, so no late response refills a cleared slice.
  listeners.startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  listeners.startListening({ actionCreator: signedOut, effect: deleteAllMediaFiles });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk the whole catalog and its waveforms on every action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}

/** Creates the store and resolves once every persisted slice has been read. */
export function restoreStore(): Promise<RestoredStore> {
  const store = createStore();
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
