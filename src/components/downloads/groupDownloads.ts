import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Category, Sound } from '@/src/data/api';
import type { CachedFiles } from '@/src/data/media/mediaCacheSlice';
import { listDownloadUrls } from '@/src/data/sounds/clip';
import { CATEGORIES } from '@/src/theme';

export type DownloadGroup = {
  /** `other` holds the files of downloaded lessons, and those of no Library sound, such as uploads. */
  key: Category | 'other';
  urls: string[];
  soundCount: number;
  sizeBytes: number;
};

/** A sound's variants differ from it only in their query. */
function removeQuery(url: string): string {
  return url.split('?')[0];
}

/** Returns the groups that have files, in the Library's order. `lessonUrls` go to `other`. */
export function groupDownloads(
  files: CachedFiles,
  sounds: Sound[],
  lessonUrls: Set<string>,
): DownloadGroup[] {
  const soundsByPath = new Map(
    sounds.flatMap((sound) => listDownloadUrls(sound).map((url) => [removeQuery(url), sound])),
  );
  const findSound = (url: string): Sound | undefined =>
    lessonUrls.has(url) ? undefined : soundsByPath.get(removeQuery(url));
  const urlsByKey = groupBy(Object.keys(files), (url) => findSound(url)?.category ?? 'other');

  return [...CATEGORIES, 'other' as const]
    .filter((key) => key in urlsByKey)
    .map((key) => ({
      key,
      urls: urlsByKey[key],
      soundCount: uniq(urlsByKey[key].flatMap((url) => findSound(url) ?? [])).length,
      sizeBytes: sumBy(urlsByKey[key], (url) => files[url]?.sizeBytes ?? 0),
    }));
}
