import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { PracticeRound } from '@/src/data/api';
import { removeCachedMedia } from '@/src/data/media/mediaCache';
import { discardedClipsRemoved, selectDiscardedClips } from '@/src/data/practice/practiceSlice';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { listClipUrls, listRoundClips } from './practiceQuestion';

/** Downloads the round's clips, so that it works offline and no question waits on the network. */
export function useRoundMedia(round: PracticeRound | null): void {
  const catalog = useSoundCatalog();
  usePrefetchedMedia(round ? listClipUrls(listRoundClips(round), catalog) : []);
}

/** Removes the files of past rounds whenever the screen has focus, when no round is playing. */
export function useDiscardedClipRemoval(): void {
  const dispatch = useAppDispatch();
  const { soundsById } = useSoundCatalog();
  const clips = useAppSelector(selectDiscardedClips);
  useFocusEffect(
    useCallback(() => {
      if (clips.length === 0) return;
      void dispatch(removeCachedMedia(listClipUrls(clips, { soundsById })));
      dispatch(discardedClipsRemoved());
    }, [clips, dispatch, soundsById]),
  );
}
