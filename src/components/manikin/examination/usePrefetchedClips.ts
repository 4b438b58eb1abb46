import type { Clip } from '@/src/data/sounds/clip';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';

/** Caches all the audio of `clips`, then their waveforms. */
export function usePrefetchedClips(clips: Clip[]): void {
  usePrefetchedMedia([
    ...clips.map((clip) => clip.audioUrl),
    ...clips.flatMap((clip) => clip.waveformUrl ?? []),
  ]);
}
