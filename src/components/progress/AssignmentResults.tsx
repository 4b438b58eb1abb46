import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';

import { findBestAttempt } from '@/src/components/shared/attempts/findBestAttempt';
import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { openAttemptReview, openLesson } from '@/src/components/shared/lesson/navigation';
import { Badge, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import type { StudentAssignment } from '@/src/data/api';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { selectLatestAttempts } from '@/src/data/progressSlice';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';
import { useAppSelector } from '@/src/hooks/useStore';

type Props = { assignments: StudentAssignment[] };

function renderResult(
  { submittedCount, bestScore, passMark, lessonType, dueAt }: StudentAssignment,
  isPending: boolean,
): ReactElement {
  if (submittedCount > 0)
    return <ScoreBadge attempt={{ status: 'submitted', score: bestScore, passMark, lessonType }} />;
  if (isPending) return <Badge label="Pending" />;
  return isPast(dueAt) ? <Badge label="Missed" family="error" /> : <Badge label="To do" />;
}

/** The best result of each assignment, the latest due date first. */
export function AssignmentResults({ assignments }: Props): ReactElement | null {
  const startableIds = useOpenAssignments()
    .filter(({ attemptsLeft }) => attemptsLeft > 0)
    .map(({ id }) => id);
  const pendingIds = useAppSelector(selectUnsyncedAttempts)
    .filter(({ failure }) => !failure)
    .map(({ assignmentId }) => assignmentId);
  const attempts = useAppSelector(selectLatestAttempts);
  if (assignments.length === 0) return null;

  function getPressHandler(assignment: StudentAssignment): (() => void) | undefined {
    const bestAttempt = findBestAttempt(attempts, assignment);
    if (bestAttempt) return () => openAttemptReview(bestAttempt.id);
    return startableIds.includes(assignment.id) ? () => openLesson(assignment.lessonId) : undefined;
  }

  return (
    <>
      <SectionLabel>Assignments</SectionLabel>
      <RowGroup>
        {[...assignments].reverse().map((assignment) => (
          <ListRow
            key={assignment.id}
            title={assignment.lessonTitle}
            detail={`${assignment.className} · Due ${format(assignment.dueAt, 'MMM d')}`}
            trailing={renderResult(assignment, pendingIds.includes(assignment.id))}
            onPress={getPressHandler(assignment)}
          />
        ))}
      </RowGroup>
    </>
  );
}
