import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';

import { Button, RowGroup, SectionLabel } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { useNow } from '@/src/hooks/useNow';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';

import { AssignmentRow } from './AssignmentRow';

type Props = { lessons: LessonSummary[] };

const COLLAPSED_ROW_COUNT = 3;

/** The open assignments: those still to do first, each group by due date. */
export function AssignedList({ lessons }: Props): ReactElement | null {
  const now = useNow();
  const assignments = sortBy(useOpenAssignments(), ({ submittedCount }) => submittedCount > 0);
  const [isExpanded, setIsExpanded] = useState(false);
  if (assignments.length === 0) return null;

  const shownAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionLabel>Assigned to you</SectionLabel>
      <RowGroup>
        {shownAssignments.map((assignment) => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            lesson={lessons.find(({ id }) => id === assignment.lessonId)}
            now={now}
          />
        ))}
        {assignments.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${assignments.length}`}
            variant="plain"
            compact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
