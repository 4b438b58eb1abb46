import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { cacheMedia } from '@/src/data/media/mediaCache';

import { useIsOnline } from './useIsOnline';
import { useAppDispatch } from './useStore';

/** Caches `urls` in order and one at a time, so that a file the user asks for never queues behind many. */
export function usePrefetchedMedia(urls: string[]): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  // A string, because the effect must not restart for an equal array.
  const urlList = urls.join('\n');

  useFocusEffect(
    useCallback(() => {
      let isActive = isOnline && urlList !== '';
      async function cacheUrls(): Promise<void> {
        for (const url of urlList.split('\n')) {
          // The file's player reports the failure if the user reaches it.
          if (isActive) await dispatch(cacheMedia(url)).catch(() => undefined);
        }
      }
      void cacheUrls();
      return () => {
        isActive = false;
      };
    }, [dispatch, isOnline, urlList]),
  );
}
