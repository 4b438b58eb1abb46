const CACHE_NAME = 'media';

const objectUrls = new Map<string, string>();

const getCacheKey = (fileName: string): string => `/cached-media/${fileName}`;

/** An object URL has the app's origin, where an uploaded SVG opened as a page could run script. */
async function createUri(blob: Blob): Promise<string> {
  if (blob.type !== 'image/svg+xml') return URL.createObjectURL(blob);
  return `data:image/svg+xml,${encodeURIComponent(await blob.text())}`;
}

export async function downloadMediaFile(
  fileName: string,
  url: string,
  headers: Record<string, string>,
): Promise<number> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  // Reading the body first rejects a truncated response.
  const blob = await response.blob();
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(fileName), new Response(blob));
  return blob.size;
}

export async function getMediaFileUri(fileName: string): Promise<string | undefined> {
  if (!objectUrls.has(fileName)) {
    const response = await caches.match(getCacheKey(fileName), { cacheName: CACHE_NAME });
    if (response) objectUrls.set(fileName, await createUri(await response.blob()));
  }
  return objectUrls.get(fileName);
}

export async function readMediaText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export async function deleteMediaFile(fileName: string): Promise<void> {
  const objectUrl = objectUrls.get(fileName);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrls.delete(fileName);
  await (await caches.open(CACHE_NAME)).delete(getCacheKey(fileName));
}

export async function deleteAllMediaFiles(): Promise<void> {
  objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  objectUrls.clear();
  await caches.delete(CACHE_NAME);
}
