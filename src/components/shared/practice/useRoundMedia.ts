import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { listClipUrls } from '@/src/components/shared/sounds/listClipUrls';
import type { ClipReference, PracticeRound } from '@/src/data/api';
import { removeCachedMedia } from '@/src/data/media/mediaCache';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import {
  discardedClipsRemoved,
  nextRoundReplaced,
  selectDiscardedClips,
  selectNextRound,
  selectReplacementRound,
} from '@/src/data/practice/practiceSlice';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

/** What the round plays, in order, and then the choices that a wrong answer is compared with. */
function listRoundClips({ items, newSoundIds }: PracticeRound): ClipReference[] {
  const choiceIds = new Set(items.flatMap(({ choiceSoundIds }) => choiceSoundIds));
  return [
    ...newSoundIds.map((soundId) => ({ soundId })),
    ...items.map(({ clip }) => clip),
    ...[...choiceIds].map((soundId) => ({ soundId })),
  ];
}

/** Downloads the round's clips, so that it works offline and no question waits on the network. */
export function useRoundMedia(round: PracticeRound | null): void {
  const { soundsById } = useSoundCatalog();
  usePrefetchedMedia(round ? listClipUrls(listRoundClips(round), soundsById) : []);
}

function useIsRoundDownloaded(round: PracticeRound | null): boolean {
  const { soundsById } = useSoundCatalog();
  const urls = round && listClipUrls(listRoundClips(round), soundsById);
  return useAppSelector((state) => urls?.every((url) => selectCachedFiles(state)[url]) ?? false);
}

/** Downloads the newest plan. A downloaded next round is replaced only by another downloaded one. */
export function useNextRoundMedia(): void {
  const dispatch = useAppDispatch();
  const round = useAppSelector(selectNextRound);
  const replacement = useAppSelector(selectReplacementRound);
  const isRoundDownloaded = useIsRoundDownloaded(round);
  const isReplacementDownloaded = useIsRoundDownloaded(replacement);
  useRoundMedia(replacement ?? round);

  useEffect(() => {
    if (replacement && (isReplacementDownloaded || !isRoundDownloaded))
      dispatch(nextRoundReplaced());
  }, [dispatch, replacement, isReplacementDownloaded, isRoundDownloaded]);
}

/** Removes the files of past rounds whenever the screen has focus, when no round is playing. */
export function useDiscardedClipRemoval(): void {
  const dispatch = useAppDispatch();
  const { soundsById } = useSoundCatalog();
  const clips = useAppSelector(selectDiscardedClips);
  useFocusEffect(
    useCallback(() => {
      if (clips.length === 0) return;
      void dispatch(removeCachedMedia(listClipUrls(clips, soundsById)));
      dispatch(discardedClipsRemoved());
    }, [clips, dispatch, soundsById]),
  );
}
