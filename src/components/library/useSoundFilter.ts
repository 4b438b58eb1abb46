import { useReloadSafeState } from '@/src/hooks/useReloadSafeState';

import { NO_FILTER, type SoundFilter, soundFilterSchema } from './soundFilter';

const STORAGE_KEY = 'bellside.libraryFilter';

/** Returns the Library's filter and a function that merges changes into it. */
export function useSoundFilter(): [SoundFilter, (changes: Partial<SoundFilter>) => void] {
  const [filter, setFilter] = useReloadSafeState(NO_FILTER, STORAGE_KEY, soundFilterSchema);
  return [filter, (changes) => setFilter((current) => ({ ...current, ...changes }))];
}
