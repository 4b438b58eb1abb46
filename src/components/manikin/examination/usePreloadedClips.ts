import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { cacheMedia } from '@/src/data/media/mediaCache';
import type { Clip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { useAppDispatch } from '@/src/hooks/useStore';

/** While the screen has focus, keeps a player loaded for each of `clips` and caches their waveforms. */
export function usePreloadedClips(preload: Playback['preload'], clips: Clip[]): void {
  const dispatch = useAppDispatch();
  // A string, because the effect must not restart for an equal array.
  const serializedClips = JSON.stringify(clips);

  useFocusEffect(
    useCallback(() => {
      const currentClips: Clip[] = JSON.parse(serializedClips);
      let isActive = true;
      async function loadClips(): Promise<void> {
        await preload(currentClips.map((clip) => clip.audioUrl));
        for (const { waveformUrl } of currentClips) {
          if (isActive && waveformUrl) await dispatch(cacheMedia(waveformUrl));
        }
      }
      // A missing waveform is requested again when its site is played.
      loadClips().catch(() => undefined);
      return () => {
        isActive = false;
        void preload([]);
      };
    }, [dispatch, preload, serializedClips]),
  );
}
