import { selectIsOnline } from '@/src/data/connectivitySlice';

import { useAppSelector } from './useStore';

/** Returns false while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
