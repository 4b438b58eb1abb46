import type { Sound } from '@/src/data/api';

import { useEntitlement } from './useEntitlement';

/** Returns a predicate that is true for a premium sound or video while the user has no entitlement. */
export function useIsContentLocked(): (item: Pick<Sound, 'premium'>) => boolean {
  const { hasPremium, isLoading } = useEntitlement();
  // A subscriber who has just signed in must not see locks while the entitlement loads.
  return (item) => item.premium && !hasPremium && !isLoading;
}
