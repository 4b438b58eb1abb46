import { isAfter } from 'date-fns/isAfter';

import type { StudentAssignment } from '../api';
import type { UnsyncedAttempt } from '../attempts/unsyncedAttempts';

export type OpenAssignment = StudentAssignment & { attemptsLeft: number };

/** Returns the assignments that are not yet due. A result that is still queued uses an attempt. */
export function listOpenAssignments(
  assignments: StudentAssignment[],
  unsyncedAttempts: UnsyncedAttempt[],
  now: Date,
): OpenAssignment[] {
  return assignments
    .filter(({ archived, dueAt }) => !archived && isAfter(dueAt, now))
    .map((assignment) => {
      const pendingCount = unsyncedAttempts.filter(
        ({ assignmentId, failure }) => assignmentId === assignment.id && !failure,
      ).length;
      const attemptsLeft = assignment.maxAttempts - assignment.endedCount - pendingCount;
      return { ...assignment, attemptsLeft: Math.max(0, attemptsLeft) };
    });
}

/** Returns the assignment that an attempt at `lessonId` goes through, by the server's rule. */
export function findLessonAssignment(
  openAssignments: OpenAssignment[],
  lessonId: string,
): OpenAssignment | undefined {
  const candidates = openAssignments.filter((assignment) => assignment.lessonId === lessonId);
  return candidates.find(({ attemptsLeft }) => attemptsLeft > 0) ?? candidates.at(0);
}
