import { useGetEntitlementQuery, type Entitlement } from '@/src/data/api';
import { selectEntitlement, selectHasPremium } from '@/src/data/entitlementSlice';
import { selectIsSignedIn } from '@/src/data/session/sessionSlice';

import { useAppSelector } from './useStore';

type EntitlementStatus = {
  hasPremium: boolean;
  /** Null until the server has first answered for this account. */
  entitlement: Entitlement | null;
  /** True while that first answer is on its way. */
  isLoading: boolean;
};

/** Returns what the user may open, also offline. The server enforces it on every request. */
export function useEntitlement(): EntitlementStatus {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { isLoading } = useGetEntitlementQuery(undefined, { skip: !isSignedIn });
  const entitlement = useAppSelector(selectEntitlement);
  const hasPremium = useAppSelector(selectHasPremium);
  return { hasPremium, entitlement, isLoading: isLoading && entitlement === null };
}
