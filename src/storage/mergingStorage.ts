import mapValues from 'lodash/mapValues';
import type { Storage } from 'redux-persist';

import { serializeCalls } from './serializeCalls';

type Fields = Record<string, unknown>;

export type MergeInput = {
  /** The state that this instance is writing. */
  current: Fields;
  /** The state that this instance last read or wrote, before any merge. */
  previous: Fields;
  /** The state in storage, which another browser tab may have written. */
  stored: Fields;
};

/** redux-persist serializes each field separately. Malformed JSON has no recoverable fields. */
function parseState(serializedState: string | null): Fields {
  try {
    const fields: Record<string, string> = JSON.parse(serializedState ?? '{}');
    return mapValues(fields, (value) => JSON.parse(value));
  } catch {
    return {};
  }
}

function serializeState(state: Fields): string {
  return JSON.stringify(mapValues(state, (value) => JSON.stringify(value)));
}

/** Wraps `storage` for one key, so that each write stores the result of `mergeStates`. */
export function createMergingStorage(
  storage: Storage,
  mergeStates: (input: MergeInput) => Fields,
): Storage {
  let previous: Fields = {};

  async function getItem(key: string): Promise<string | null> {
    const serializedState = await storage.getItem(key);
    previous = parseState(serializedState);
    return serializedState;
  }

  async function setItem(key: string, serializedState: string): Promise<void> {
    const current = parseState(serializedState);
    const stored = parseState(await storage.getItem(key));
    await storage.setItem(key, serializeState(mergeStates({ current, previous, stored })));
    previous = current;
  }

  return {
    getItem,
    removeItem: (key) => storage.removeItem(key),
    // A merge reads before it writes, so merges must not overlap.
    setItem: serializeCalls(setItem),
  };
}
