import type { Sound } from '@/src/data/api';

import { useEntitlement } from './useEntitlement';

/** Returns a predicate that is true for a premium sound while the user has no entitlement. */
export function useIsSoundLocked(): (sound: Sound) => boolean {
  const { isPremium } = useEntitlement();
  return (sound) => sound.premium && !isPremium;
}
