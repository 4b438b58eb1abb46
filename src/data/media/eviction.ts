import orderBy from 'lodash/orderBy';

import type { CachedFiles } from './mediaCacheSlice';

/** The limit on files that were only played. Pinned files do not count toward it. */
const MAX_UNPINNED_BYTES = 300_000_000;

/** Returns the least recently used unpinned files that exceed the limit, except `excludedUrl`. */
export function listEvictedUrls(files: CachedFiles, excludedUrl: string): string[] {
  const candidates = Object.entries(files).flatMap(([url, file]) =>
    file && !file.isPinned ? { url, ...file } : [],
  );
  const evictedUrls: string[] = [];
  let totalBytes = 0;
  for (const { url, sizeBytes } of orderBy(candidates, 'usedAt', 'desc')) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_UNPINNED_BYTES && url !== excludedUrl) evictedUrls.push(url);
  }
  return evictedUrls;
}
