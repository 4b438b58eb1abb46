import { useMemo } from 'react';

import type { Sound } from '@/src/data/api';
import { buildSearchIndex, searchSounds } from '@/src/services/soundSearch';

/** Returns the matches of `query`, best first, or all of `sounds` if `query` is blank. */
export function useSoundSearch(sounds: Sound[], query: string): Sound[] {
  const index = useMemo(() => buildSearchIndex(sounds), [sounds]);
  return useMemo(() => searchSounds(index, query), [index, query]);
}
