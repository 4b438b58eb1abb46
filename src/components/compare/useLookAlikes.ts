import sortBy from 'lodash/sortBy';

import type { Sound } from '@/src/data/api';
import { useIsSoundLocked } from '@/src/hooks/useIsSoundLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

/** Returns the sounds that `sound` is confused with, closest first and locked ones last. */
export function useLookAlikes(sound: Sound): Sound[] {
  const { soundsById } = useSoundCatalog();
  const isLocked = useIsSoundLocked();
  return sortBy(
    sound.confusedWith.flatMap((soundId) => soundsById[soundId] ?? []),
    isLocked,
  );
}
