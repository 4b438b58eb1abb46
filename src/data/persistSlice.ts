import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';

import { createPersistConfig, type StorageOptions } from '@/src/storage/persistConfig';

import { signedOut } from './session/signedOut';

type Options<State> = StorageOptions<State> & {
  /** For state that belongs to the device. By default, sign-out resets the slice. */
  keepOnSignOut?: boolean;
};

/** Returns the slice's reducer, persisted under a storage key of its own. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { keepOnSignOut = false, ...storageOptions }: Options<NoInfer<State>>,
): Reducer<State & PersistPartial> {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(signedOut.match(action) && !keepOnSignOut ? undefined : state, action);
  return persistReducer(createPersistConfig(slice.name, storageOptions), reducer);
}
