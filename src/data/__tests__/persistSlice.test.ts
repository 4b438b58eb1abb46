import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { persistSlice } from '../persistSlice';
import { signedOut } from '../session/signedOut';

const slice = createSlice({ name: 'counter', initialState: { count: 0 }, reducers: {} });

async function restoreCounter(storedCount, storedVersion, options = {}) {
  const stored = {
    count: JSON.stringify(storedCount),
    _persist: JSON.stringify({ version: storedVersion }),
  };
  await AsyncStorage.setItem('bellside.counter', JSON.stringify(stored));
  const reducer = persistSlice(slice, { schema: z.object({ count: z.number() }), ...options });
  const store = configureStore({ reducer, middleware: () => [] });
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store;
}

test('restores valid state', async () => {
  const store = await restoreCounter(3, 0);

  expect(store.getState().count).toBe(3);
});

test('replaces invalid state with the initial state', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  const store = await restoreCounter('three', 0);

  expect(store.getState().count).toBe(0);
  expect(warn).toHaveBeenCalledTimes(1);
});

test('applies only the migrations after the stored version, in order', async () => {
  const migrations = [
    ({ count }) => ({ count: count + 100 }),
    ({ count }) => ({ count: count + 1 }),
    ({ count }) => ({ count: count * 2 }),
  ];

  const store = await restoreCounter(3, 1, { migrations });

  expect(store.getState().count).toBe(8);
});

test('resets on sign-out', async () => {
  const store = await restoreCounter(3, 0);

  store.dispatch(signedOut());

  expect(store.getState().count).toBe(0);
});

test('survives sign-out with keepOnSignOut', async () => {
  const store = await restoreCounter(3, 0, { keepOnSignOut: true });

  store.dispatch(signedOut());

  expect(store.getState().count).toBe(3);
});
