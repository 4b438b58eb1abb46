import type { PersistConfig, PersistedState, Storage } from 'redux-persist';
import type { ZodType } from 'zod';

import { createStateStorage } from './stateStorage';
import { reportWriteFailure } from './writeFailures';

// SecureStore rejects the colon in the default prefix.
export const KEY_PREFIX = 'bellside.';

/** Converts the stored state of one version to that of the next. */
type Migration = (state: Record<string, unknown>) => Record<string, unknown>;

export type StorageOptions<State> = {
  /** Stored state that fails this schema after migration is replaced by the initial state. */
  schema: ZodType<State>;
  /** Append only: the stored version is the count of migrations that have been applied. */
  migrations?: Migration[];
  storage?: Storage;
};

export function createPersistConfig<State extends object>(
  key: string,
  { schema, migrations = [], storage = createStateStorage() }: StorageOptions<State>,
): PersistConfig<State> {
  async function migrate(stored: PersistedState): Promise<PersistedState> {
    if (!stored) return undefined;
    const { _persist, ...storedState } = stored;
    const migratedState = migrations
      .slice(_persist.version)
      .reduce<Record<string, unknown>>((state, migration) => migration(state), storedState);
    const result = schema.safeParse(migratedState);
    if (result.success) return { ...result.data, _persist };
    console.warn(`Discarded invalid stored state for key "${key}".`, result.error.message);
    return undefined;
  }

  return {
    key,
    keyPrefix: KEY_PREFIX,
    storage,
    version: migrations.length,
    migrate,
    // The default of 5 s would replace stored state with the initial state after a slow read.
    timeout: 0,
    writeFailHandler: (error) => {
      console.error(`Failed to store state for key "${key}".`, error);
      reportWriteFailure();
    },
  };
}
