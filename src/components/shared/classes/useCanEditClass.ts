import { useGetClassQuery } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';

/** Every write is disabled offline, and in an archived class. */
export function useCanEditClass(classId: string): boolean {
  const isOnline = useIsOnline();
  const { data } = useGetClassQuery({ classId });
  return isOnline && data?.archived === false;
}
