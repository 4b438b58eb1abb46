import * as SecureStore from 'expo-secure-store';
import type { Storage } from 'redux-persist';

// A session must stay readable while the screen is locked, and must not move to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain or the Android keystore. */
export const credentialStorage: Storage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
