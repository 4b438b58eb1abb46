import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { cacheMedia } from '@/src/data/media/mediaCache';
import type { Clip } from '@/src/data/sounds/clip';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch } from '@/src/hooks/useStore';

/** Caches `clips` one file at a time, audio first, so that a tapped site's download never queues behind many. */
export function usePrefetchedClips(clips: Clip[]): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  // A string, because the effect must not restart for an equal array.
  const urlList = [
    ...clips.map((clip) => clip.audioUrl),
    ...clips.flatMap((clip) => clip.waveformUrl ?? []),
  ].join('\n');

  useFocusEffect(
    useCallback(() => {
      let isActive = isOnline;
      async function cacheClips(): Promise<void> {
        for (const url of urlList.split('\n')) {
          if (isActive) await dispatch(cacheMedia(url));
        }
      }
      // The player reports the failure if the learner reaches that site.
      cacheClips().catch(() => undefined);
      return () => {
        isActive = false;
      };
    }, [dispatch, isOnline, urlList]),
  );
}
