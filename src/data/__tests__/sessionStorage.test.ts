import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore } from '@/src/testing/testStore';

import { selectToken } from '../session/sessionSlice';
import { signedOut } from '../session/signedOut';

const mockSecureItems = new Map();

// The shared mock keeps its items in AsyncStorage, from which these tests must tell them apart.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSecureItems.set(key, value),
  deleteItemAsync: async (key) => void mockSecureItems.delete(key),
}));

const TOKEN = 'token-of-learner-1';

beforeEach(() => {
  jest.useFakeTimers();
  mockSecureItems.clear();
});

async function signInAndPersist() {
  const context = await createTestStore();
  await context.persistor.flush();
  return context;
}

test('the token is in the secure store, and not in AsyncStorage', async () => {
  await signInAndPersist();

  const plainItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(mockSecureItems.get('bellside.session')).toContain(TOKEN);
  expect(JSON.stringify(plainItems)).not.toContain(TOKEN);
});

test('the session survives a restart', async () => {
  await signInAndPersist();

  const { store } = await createTestStore({ user: null });

  expect(selectToken(store.getState())).toBe(TOKEN);
});

test('sign-out removes the token from the secure store', async () => {
  const { store, persistor } = await signInAndPersist();

  store.dispatch(signedOut());
  await persistor.flush();

  expect(mockSecureItems.get('bellside.session')).not.toContain(TOKEN);
});
