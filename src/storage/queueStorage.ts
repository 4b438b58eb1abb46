import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { z } from 'zod';

import { serializeCalls } from './serializeCalls';

const itemsSchema = z.array(z.looseObject({ id: z.string() }));

type Items = z.infer<typeof itemsSchema>;

/** redux-persist serializes each field separately. Malformed JSON has no recoverable items. */
function parseItems(serializedState: string | null): Items {
  try {
    return itemsSchema.parse(JSON.parse(JSON.parse(serializedState ?? '').items));
  } catch {
    return [];
  }
}

/**
 * Returns the storage of a slice shaped `{ items: { id }[] }`. A write removes only items that this
 * instance has written before, so it preserves those added by another browser tab, those that
 * failed the slice's schema and those that a failed read left out.
 */
export function createQueueStorage(): Storage {
  const writtenIds = new Set<string>();

  async function mergeItems(key: string, serializedState: string): Promise<void> {
    const items = parseItems(serializedState);
    items.forEach(({ id }) => writtenIds.add(id));
    const storedItems = parseItems(await AsyncStorage.getItem(key));
    const mergedItems = [...storedItems.filter(({ id }) => !writtenIds.has(id)), ...items];
    await AsyncStorage.setItem(
      key,
      JSON.stringify({ ...JSON.parse(serializedState), items: JSON.stringify(mergedItems) }),
    );
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // A merge reads before it writes, so merges must not overlap.
    setItem: serializeCalls(mergeItems),
  };
}
