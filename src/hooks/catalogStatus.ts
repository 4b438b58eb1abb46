/** `ready` whenever the device has a copy, even if the last refresh failed. */
export type CatalogStatus = 'loading' | 'error' | 'ready';

type Query = { error?: unknown; isFetching: boolean };

/** `queries` are the requests that refresh the stored copy. */
export function getCatalogStatus(hasCopy: boolean, queries: Query[]): CatalogStatus {
  if (hasCopy) return 'ready';
  if (queries.some(({ isFetching }) => isFetching)) return 'loading';
  return queries.some(({ error }) => error !== undefined) ? 'error' : 'loading';
}
