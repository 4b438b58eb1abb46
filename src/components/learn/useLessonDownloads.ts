import difference from 'lodash/difference';
import { useState } from 'react';

import { type Downloads, showDownloadError } from '@/src/components/shared/downloads/downloads';
import {
  listLessonDownloadUrls,
  type MediaCatalog,
} from '@/src/components/shared/lesson/lessonMedia';
import { useMediaCatalog } from '@/src/components/shared/lesson/useMediaCatalog';
import type { LessonSummary } from '@/src/data/api';
import { selectOpenAttempts } from '@/src/data/attempts/attemptsSlice';
import { findRemovedUploads } from '@/src/data/lessons/findRemovedUploads';
import {
  selectRemovedUploadUrls,
  selectStoredLessons,
} from '@/src/data/lessons/lessonContentSlice';
import { loadLesson } from '@/src/data/lessons/loadLesson';
import { areFilesPinned, selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

/** A lesson is downloaded when the version that it would play is stored and its files are pinned. */
export function useLessonDownloads(summaries: LessonSummary[]): Downloads {
  const dispatch = useAppDispatch();
  const catalog = useMediaCatalog();
  const storedLessons = useAppSelector(selectStoredLessons);
  const removedUploadUrls = useAppSelector(selectRemovedUploadUrls);
  const openAttempts = useAppSelector(selectOpenAttempts);
  const { isDownloading, download, cancel } = useMediaDownload();
  const [isLoadingLessons, setIsLoadingLessons] = useState(false);

  const urlLists = summaries.flatMap(({ id, versionId }) => {
    const lesson = storedLessons[id];
    const isCurrent =
      lesson?.versionId === versionId || openAttempts.some(({ lessonId }) => lessonId === id);
    return lesson && catalog && isCurrent
      ? [difference(listLessonDownloadUrls(lesson, catalog), removedUploadUrls)]
      : [];
  });
  const downloadedCount = useAppSelector((state) => {
    const files = selectCachedFiles(state);
    return urlLists.filter((urls) => areFilesPinned(files, urls)).length;
  });

  async function loadUrls(mediaCatalog: MediaCatalog): Promise<string[]> {
    const lessons = await Promise.all(summaries.map(({ id }) => dispatch(loadLesson(id))));
    const urls = lessons.flatMap((lesson) => listLessonDownloadUrls(lesson, mediaCatalog));
    return difference(urls, await dispatch(findRemovedUploads(lessons)));
  }

  function start(): void {
    if (!catalog) return showDownloadError();
    setIsLoadingLessons(true);
    loadUrls(catalog)
      .finally(() => setIsLoadingLessons(false))
      .then(download)
      .catch(showDownloadError);
  }

  return {
    itemCount: summaries.length,
    downloadedCount,
    isDownloading: isLoadingLessons || isDownloading,
    start,
    cancel,
  };
}
