import { useEffect } from 'react';

import { listUploadUrls } from '@/src/components/shared/lesson/lessonMedia';
import type { AssessmentBlock } from '@/src/data/api';
import { cacheMedia } from '@/src/data/media/mediaCache';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

/** A hall of students starts together. Unpaced, later files would delay everyone's first one. */
const PREFETCH_INTERVAL_MS = 30_000;

function listBlockUrls({ audioUrls, media }: AssessmentBlock): string[] {
  return [...audioUrls, ...listUploadUrls(media)];
}

/** Caches the current step's files at once, and the other steps' files one at a time. */
export function useAssessmentMedia(blocks: AssessmentBlock[], stepIndex: number): void {
  const dispatch = useAppDispatch();
  const cachedFiles = useAppSelector(selectCachedFiles);
  usePrefetchedMedia(listBlockUrls(blocks[stepIndex]));

  const otherBlocks = [...blocks.slice(stepIndex + 1), ...blocks.slice(0, stepIndex)];
  const nextUrl = otherBlocks.flatMap(listBlockUrls).find((url) => !cachedFiles[url]);
  useEffect(() => {
    if (nextUrl === undefined) return;
    // The file's player reports the failure if the user reaches it.
    const cacheNextFile = (): void => void dispatch(cacheMedia(nextUrl)).catch(() => undefined);
    const timer = setInterval(cacheNextFile, PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, nextUrl]);
}
