import type { Attempt, StudentAssignment } from '@/src/data/api';

/** Returns the attempt that gave the assignment its result, if `attempts` includes it. */
export function findBestAttempt(
  attempts: Attempt[],
  { id, bestScore }: StudentAssignment,
): Attempt | undefined {
  return attempts.find(
    ({ assignmentId, status, score }) =>
      assignmentId === id && status === 'submitted' && score === bestScore,
  );
}
