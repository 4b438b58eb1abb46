import { useGetClassQuery } from '@/src/data/api';

import { useCanEditClass } from './useCanEditClass';

/** The server sends no invitation once the institution's license has ended. */
export function useCanInviteToClass(classId: string): boolean {
  const canEdit = useCanEditClass(classId);
  const { data } = useGetClassQuery({ classId });
  return canEdit && data?.licenseEnded === false;
}
