import { type Sound, useGetEntitlementQuery } from '@/src/data/api';


/** Returns a predicate that is true for a premium sound while the user has no entitlement. */
export function useIsSoundLocked(): (sound: Sound) => boolean {
  const { data, isLoading } = useGetEntitlementQuery();
  // A subscriber who has just signed in must not see locks while the entitlement loads.
  return (sound) => sound.premium && !data?.premium && !isLoading;
}
