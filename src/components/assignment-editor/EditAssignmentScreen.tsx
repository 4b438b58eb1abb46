import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { EmptyState, StackScreen } from '@/src/components/ui';
import { useListAssignmentsQuery } from '@/src/data/api';

import { EditAssignmentForm } from './EditAssignmentForm';

const TITLE = 'Edit assignment';

export function EditAssignmentScreen(): ReactElement {
  const { classId, assignmentId } = useLocalSearchParams<{
    classId: string;
    assignmentId: string;
  }>();
  const query = useListAssignmentsQuery({ classId });
  const assignment = query.data?.find(({ id }) => id === assignmentId);
  if (assignment) return <EditAssignmentForm title={TITLE} assignment={assignment} />;
  return (
    <StackScreen title={TITLE} modal>
      <QueryContent query={query} errorTitle="This assignment didn’t load">
        {() => (
          <EmptyState
            icon="magnify"
            family="neutral"
            title="Assignment not found"
            message="Open it from its class."
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
