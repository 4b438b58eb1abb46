import compact from 'lodash/compact';
import difference from 'lodash/difference';

import { listLessonDownloadUrls } from '@/src/components/shared/lesson/lessonMedia';
import { useMediaCatalog } from '@/src/components/shared/lesson/useMediaCatalog';
import {
  selectRemovedUploadUrls,
  selectStoredLessons,
} from '@/src/data/lessons/lessonContentSlice';
import { areFilesPinned, selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { useAppSelector } from '@/src/hooks/useStore';

/** Returns the URLs of the stored lessons whose files are all pinned. */
export function useDownloadedLessonUrls(): Set<string> {
  const catalog = useMediaCatalog();
  const lessons = useAppSelector(selectStoredLessons);
  const removedUploadUrls = useAppSelector(selectRemovedUploadUrls);
  const files = useAppSelector(selectCachedFiles);
  if (!catalog) return new Set();

  const urlLists = compact(Object.values(lessons)).map((lesson) =>
    difference(listLessonDownloadUrls(lesson, catalog), removedUploadUrls),
  );
  return new Set(urlLists.filter((urls) => areFilesPinned(files, urls)).flat());
}
