import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import { Badge, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import type { StudentAssignment } from '@/src/data/api';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';

type Props = { assignments: StudentAssignment[] };

function renderResult({
  submittedCount,
  bestScore,
  passMark,
  lessonType,
  dueAt,
}: StudentAssignment): ReactElement {
  if (submittedCount > 0)
    return <ScoreBadge attempt={{ status: 'submitted', score: bestScore, passMark, lessonType }} />;
  return isPast(dueAt) ? <Badge label="Missed" family="error" /> : <Badge label="To do" />;
}

/** The best result of each assignment, the latest due date first. */
export function AssignmentResults({ assignments }: Props): ReactElement | null {
  const startableIds = useOpenAssignments()
    .filter(({ attemptsLeft }) => attemptsLeft > 0)
    .map(({ id }) => id);
  if (assignments.length === 0) return null;
  return (
    <>
      <SectionLabel>Assignments</SectionLabel>
      <RowGroup>
        {[...assignments].reverse().map((assignment) => (
          <ListRow
            key={assignment.id}
            title={assignment.lessonTitle}
            detail={`${assignment.className} · Due ${format(assignment.dueAt, 'MMM d')}`}
            trailing={renderResult(assignment)}
            onPress={
              startableIds.includes(assignment.id)
                ? () => openLesson(assignment.lessonId)
                : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
