import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';

import { createPersistConfig, type StorageOptions } from '@/src/storage/persistConfig';

import { signedOut } from './session/signedOut';

type Options<State> = StorageOptions<State> & {
  /**
   * Exempts the slice from the reset at sign-out. A slice that holds account data must then record
   * the owner's account ID, and withhold that data from other accounts.
   */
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
