import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

import { serializeCalls } from './serializeCalls';
import { deleteStateFile, readStateFile, writeStateFile } from './stateFiles';

/** In UTF-16 code units, each of which takes up to 3 bytes. */
const MAX_ROW_LENGTH = 500_000;
/** The row of a value that is in a file. It is not JSON, so no stored state equals it. */
const FILE_MARKER = 'file';

/**
 * Returns AsyncStorage, with long values moved to files. Android cannot read a row over 2 MB and
 * stores 6 MB in all; a browser's `localStorage` holds about 5 MB.
 */
export function createStateStorage(): Storage {
  async function getItem(key: string): Promise<string | null> {
    const row = await AsyncStorage.getItem(key);
    return row === FILE_MARKER ? readStateFile(key) : row;
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > MAX_ROW_LENGTH) {
      await writeStateFile(key, value);
      await AsyncStorage.setItem(key, FILE_MARKER);
    } else {
      await AsyncStorage.setItem(key, value);
      // Unconditional, because another tab or an interrupted write may have left a file.
      await deleteStateFile(key);
    }
  }

  async function removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    await deleteStateFile(key);
  }

  return { getItem, setItem: serializeCalls(setItem), removeItem };
}
