import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { z } from 'zod';

import { createMergingStorage } from './mergingStorage';

const itemsSchema = z.array(z.looseObject({ id: z.string() })).catch([]);

/**
 * Returns the storage of a slice shaped `{ items: { id }[] }`. A write removes only items that this
 * instance has written before, so it preserves those added by another browser tab, those that
 * failed the slice's schema and those that a failed read left out.
 */
export function createQueueStorage(): Storage {
  const writtenIds = new Set<string>();

  return createMergingStorage(AsyncStorage, ({ current, stored }) => {
    const items = itemsSchema.parse(current.items);
    items.forEach(({ id }) => writtenIds.add(id));
    const otherItems = itemsSchema.parse(stored.items).filter(({ id }) => !writtenIds.has(id));
    return { ...current, items: [...otherItems, ...items] };
  });
}
