import type { Sound } from '@/src/data/api';
import { type ClipParameters, resolveClipParameters } from '@/src/data/sounds/clip';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

/** Returns the user-facing name of the site at which a clip is heard. */
export function getClipLocation(
  sound: Sound,
  sitesById: SoundCatalog['sitesById'],
  parameters?: ClipParameters,
): string | undefined {
  const { siteId } = resolveClipParameters(sound, parameters);
  return (siteId && sitesById[siteId]?.shortName) ?? sound.recording?.clips[0].location;
}
