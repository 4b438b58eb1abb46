import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EducatorGuard } from '@/src/components/shared/EducatorGuard';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { EmptyState, StackScreen } from '@/src/components/ui';
import { useListClassesQuery } from '@/src/data/api';

import { NewAssignmentForm } from './NewAssignmentForm';

const TITLE = 'New assignment';

export function NewAssignmentScreen(): ReactElement {
  return (
    <EducatorGuard title={TITLE}>
      <NewAssignment />
    </EducatorGuard>
  );
}

function NewAssignment(): ReactElement {
  const query = useListClassesQuery();
  const classes = query.data?.filter(({ archived }) => !archived) ?? [];
  if (classes.length > 0) return <NewAssignmentForm title={TITLE} classes={classes} />;
  return (
    <StackScreen title={TITLE} modal>
      <QueryContent query={query} errorTitle="Your classes didn’t load">
        {() => (
          <EmptyState
            icon="account-group-outline"
            title="Start a class first"
            message="Work is assigned to a class, and you have none that is open."
            action={{ label: 'Go to Classes', onPress: () => router.dismissTo('/classes') }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
