import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import { Fragment, type ReactElement } from 'react';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import {
  Button,
  EmptyState,
  ListRow,
  PagedRowGroup,
  RowGroup,
  SectionLabel,
  Text,
} from '@/src/components/ui';
import { type Assignment, type Class, useListAssignmentsQuery } from '@/src/data/api';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { useNow } from '@/src/hooks/useNow';
import { hasOpened } from '@/src/services/classResults';
import { formatCount, formatDateTime } from '@/src/services/formatText';

const PHASES = ['Open now', 'Scheduled', 'Closed', 'Archived'] as const;
type Phase = (typeof PHASES)[number];

function getPhase(assignment: Assignment, classInfo: Class, now: Date): Phase {
  if (assignment.archived) return 'Archived';
  if (classInfo.archived) return 'Closed';
  if (!hasOpened(assignment, now)) return 'Scheduled';
  return new Date(assignment.dueAt) > now ? 'Open now' : 'Closed';
}

function describeSchedule({ opensAt, dueAt }: Assignment, phase: Phase): string {
  return phase === 'Scheduled'
    ? `Opens ${formatDateTime(opensAt)}`
    : `Due ${formatDateTime(dueAt)}`;
}

/** The server lists by due time. Past work shows the most recent first. */
function orderAssignments(assignments: Assignment[], phase: Phase): Assignment[] {
  return phase === 'Closed' || phase === 'Archived' ? [...assignments].reverse() : assignments;
}

type Props = { classInfo: Class };

export function AssignmentList({ classInfo }: Props): ReactElement {
  const { id: classId, archived } = classInfo;
  const query = useListAssignmentsQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const now = useNow();

  const assignmentsByPhase = groupBy(query.data, (assignment) =>
    getPhase(assignment, classInfo, now),
  );
  const newAction = {
    label: 'New assignment',
    disabled: !canEdit,
    onPress: () => router.push(`/assignments/new?classId=${classId}`),
  };

  const renderPhase = (phase: Phase): ReactElement => (
    <Fragment key={phase}>
      <SectionLabel>{phase}</SectionLabel>
      <PagedRowGroup>
        {orderAssignments(assignmentsByPhase[phase], phase).map((assignment) => (
          <ListRow
            key={assignment.id}
            icon={lessonTypeIcons[assignment.lessonType]}
            family={phase === 'Open now' ? 'brand' : 'neutral'}
            title={assignment.lessonTitle}
            detail={`${lessonTypeNames[assignment.lessonType]} · ${formatCount(assignment.maxAttempts, 'attempt')}`}
            onPress={() => router.push(`/assignments/${assignment.id}?classId=${classId}`)}
          >
            <Text variant="caption" tone="secondary">
              {describeSchedule(assignment, phase)}
            </Text>
          </ListRow>
        ))}
      </PagedRowGroup>
    </Fragment>
  );

  return (
    <QueryContent query={query} errorTitle="The assignments didn’t load">
      {(assignments) =>
        assignments.length === 0 ? (
          <RowGroup>
            <EmptyState
              icon="clipboard-text-outline"
              title="Nothing assigned yet"
              message="Work that you assign appears at the top of each student’s Learn tab, with its due date."
              action={newAction}
            />
          </RowGroup>
        ) : (
          <>
            {!archived && <Button icon="plus" variant="secondary" compact {...newAction} />}
            {PHASES.filter((phase) => phase in assignmentsByPhase).map(renderPhase)}
          </>
        )
      }
    </QueryContent>
  );
}
