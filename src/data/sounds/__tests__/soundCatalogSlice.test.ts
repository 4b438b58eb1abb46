import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';

import { mitralRegurgitation } from '@/src/testing/soundFixtures';
import { createTestStore } from '@/src/testing/testStore';

import { api } from '../../api';
import { selectSounds } from '../soundCatalogSlice';

const ANDROID_MAX_ROW_BYTES = 2_000_000;

const sounds = times(1500, (index) => ({
  ...mitralRegurgitation,
  id: `sound-${index}`,
  description: 'x'.repeat(2000),
}));

beforeEach(() => jest.useFakeTimers());

async function storeCatalog() {
  const context = await createTestStore({ routes: { 'GET /sounds': sounds } });
  await context.store.dispatch(api.endpoints.listSounds.initiate());
  await context.persistor.flush();
  return context;
}

test('1,500 sounds need no row that Android cannot read', async () => {
  await storeCatalog();

  const row = await AsyncStorage.getItem('bellside.soundCatalog');
  expect(row.length).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('1,500 sounds survive a restart', async () => {
  await storeCatalog();

  const { store } = await createTestStore({ user: null });

  expect(selectSounds(store.getState())).toEqual(sounds);
});

test('an equal response leaves the stored list untouched', async () => {
  const { store, fakeApi } = await storeCatalog();
  fakeApi.routes['GET /sounds'] = sounds.map((sound) => ({ ...sound }));

  await store.dispatch(api.endpoints.listSounds.initiate(undefined, { forceRefetch: true }));

  expect(selectSounds(store.getState())).toBe(sounds);
});
