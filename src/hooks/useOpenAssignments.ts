import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { listOpenAssignments, type OpenAssignment } from '@/src/data/lessons/assignments';
import { selectAssignments } from '@/src/data/lessons/lessonCatalogSlice';

import { useNow } from './useNow';
import { useAppSelector } from './useStore';

/** Returns the stored assignments that are not yet due, the earliest due first. */
export function useOpenAssignments(): OpenAssignment[] {
  const assignments = useAppSelector(selectAssignments);
  const unsyncedAttempts = useAppSelector(selectUnsyncedAttempts);
  return listOpenAssignments(assignments ?? [], unsyncedAttempts, useNow());
}
