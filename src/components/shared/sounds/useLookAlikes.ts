import sortBy from 'lodash/sortBy';

import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

/** Returns the sounds that `sound` is confused with, closest first and locked ones last. */
export function useLookAlikes(sound: Sound): Sound[] {
  const { soundsById } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  return sortBy(
    sound.confusedWith.flatMap((soundId) => soundsById[soundId] ?? []),
    isLocked,
  );
}
