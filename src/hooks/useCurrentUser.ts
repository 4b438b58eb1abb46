import type { User } from '@/src/data/api';
import { selectUser } from '@/src/data/session/sessionSlice';

import { useAppSelector } from './useStore';

/** Returns the stored user, also offline. Null when signed out, as in a screen that is closing. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectUser);
}
