const CACHE_NAME = 'state';

const getCacheKey = (key: string): string => `/stored-state/${key}`;

export async function writeStateFile(key: string, value: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(getCacheKey(key), new Response(value));
}

export async function readStateFile(key: string): Promise<string | null> {
  const response = await caches.match(getCacheKey(key), { cacheName: CACHE_NAME });
  return response?.text() ?? null;
}

export async function deleteStateFile(key: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(getCacheKey(key));
}
