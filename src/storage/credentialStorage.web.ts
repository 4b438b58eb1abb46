import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

/** Browsers have no keychain, so the session is kept in the origin's `localStorage`. */
export const credentialStorage: Storage = AsyncStorage;
