import { type Sound, useGetEntitlementQuery } from '@/src/data/api';

/** Returns a predicate that is true for a premium sound or video while the user has no entitlement. */
export function useIsSoundLocked(): (item: Pick<Sound, 'premium'>) => boolean {
  const { data, isLoading } = useGetEntitlementQuery();
  // A subscriber who has just signed in must not see locks while the entitlement loads.
  return (item) => item.premium && !data?.premium && !isLoading;
}
