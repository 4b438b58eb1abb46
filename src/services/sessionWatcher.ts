import type { RestoredStore } from '@/src/data/store';

/** A phone runs one instance of the app, so nothing else changes its stored session. */
export function startSessionWatcher(_restored: RestoredStore): () => void {
  return () => undefined;
}
