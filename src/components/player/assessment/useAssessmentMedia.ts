import minBy from 'lodash/minBy';
import { useEffect, useRef } from 'react';

import { listUploadUrls } from '@/src/components/shared/lesson/lessonMedia';
import type { AssessmentBlock } from '@/src/data/api';
import { cacheMedia } from '@/src/data/media/mediaCache';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

/** Limits the prefetch rate, so that simultaneous starts do not delay each client's first file. */
const PREFETCH_INTERVAL_MS = 30_000;

function listBlockUrls({ audioUrls, media }: AssessmentBlock): string[] {
  return [...audioUrls, ...listUploadUrls(media)];
}

/** Caches the files of the current and the next step at once, and the others at an interval. */
export function useAssessmentMedia(blocks: AssessmentBlock[], stepIndex: number): void {
  const dispatch = useAppDispatch();
  const cachedFiles = useAppSelector(selectCachedFiles);
  usePrefetchedMedia(blocks.slice(stepIndex, stepIndex + 2).flatMap(listBlockUrls));

  const otherBlocks = [...blocks.slice(stepIndex + 1), ...blocks.slice(0, stepIndex)];
  const uncachedUrls = useRef<string[]>([]);
  useEffect(() => {
    uncachedUrls.current = otherBlocks.flatMap(listBlockUrls).filter((url) => !cachedFiles[url]);
  });

  useEffect(() => {
    const requestCounts = new Map<string, number>();
    const getRequestCount = (url: string): number => requestCounts.get(url) ?? 0;

    function cacheNextFile(): void {
      // A URL that failed is retried only after every other URL has been requested.
      const url = minBy(uncachedUrls.current, getRequestCount);
      if (url === undefined) return;
      requestCounts.set(url, getRequestCount(url) + 1);
      // The file's player reports the failure if the user reaches it.
      dispatch(cacheMedia(url)).catch(() => undefined);
    }

    const timer = setInterval(cacheNextFile, PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);
}
