import { selectToken } from '@/src/data/session/sessionSlice';
import type { RestoredStore } from '@/src/data/store';
import { KEY_PREFIX } from '@/src/storage/persistConfig';

/** redux-persist serializes each field separately. */
function readStoredToken(): string | null {
  const fields = JSON.parse(window.localStorage.getItem(`${KEY_PREFIX}session`) ?? '{}');
  return JSON.parse(fields.token ?? 'null');
}

/**
 * Reloads this tab when another one signs in or out. Tabs share their storage keys, so this tab
 * would otherwise store one account's data beside another's session. Returns a function that stops.
 */
export function startSessionWatcher({ store, persistor }: RestoredStore): () => void {
  function handleStorage({ key }: StorageEvent): void {
    if (key !== `${KEY_PREFIX}session`) return;
    if (readStoredToken() === selectToken(store.getState())) return;
    persistor.pause();
    window.location.reload();
  }

  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
