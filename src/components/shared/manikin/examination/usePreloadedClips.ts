import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Clip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';

/** While the screen has focus, keeps a player loaded for each of `clips` and caches their waveforms. */
export function usePreloadedClips(preload: Playback['preload'], clips: Clip[]): void {
  // A string, because the effect must not restart for an equal array.
  const audioUrlList = clips.map((clip) => clip.audioUrl).join('\n');
  useFocusEffect(
    useCallback(() => {
      void preload(audioUrlList.split('\n'));
      return () => void preload([]);
    }, [preload, audioUrlList]),
  );
  usePrefetchedMedia(clips.flatMap((clip) => clip.waveformUrl ?? []));
}
