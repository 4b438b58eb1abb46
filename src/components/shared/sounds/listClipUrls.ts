import type { ClipReference } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

/** Returns the audio and waveform URLs of those `references` whose sound is in the catalog. */
export function listClipUrls(
  references: ClipReference[],
  soundsById: SoundCatalog['soundsById'],
): string[] {
  return references.flatMap((reference) => {
    const sound = soundsById[reference.soundId];
    if (!sound) return [];
    const { audioUrl, waveformUrl } = getClip(sound, reference);
    return [audioUrl, waveformUrl];
  });
}
