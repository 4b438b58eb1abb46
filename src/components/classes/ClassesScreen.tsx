import { router } from 'expo-router';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import { NameSheet } from '@/src/components/shared/NameSheet';
import { QueryContent } from '@/src/components/shared/QueryContent';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  PagedRowGroup,
  RowGroup,
  SectionLabel,
  SkeletonRows,
  TabScreen,
} from '@/src/components/ui';
import {
  type Class,
  useCreateClassMutation,
  useListClassesQuery,
  useListScenariosQuery,
} from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRefetchOnScreenFocus } from '@/src/hooks/useRefetchOnScreenFocus';
import { useIsWideLayout } from '@/src/theme';

import { ClassRow } from './ClassRow';

export function ClassesScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isWide = useIsWideLayout();
  const query = useListClassesQuery();
  const [createClass] = useCreateClassMutation();
  const [isCreating, setIsCreating] = useState(false);
  useRefetchOnScreenFocus(query.refetch);
  // Stores the scenarios on the device before it joins a lab network that has no internet.
  useListScenariosQuery();

  const [archivedClasses, currentClasses] = partition(query.data, 'archived');
  const newClassAction = {
    label: 'New class',
    disabled: !isOnline,
    onPress: () => setIsCreating(true),
  };

  async function createAndOpenClass(name: string): Promise<void> {
    const { id } = await createClass({ classNameRequest: { name } }).unwrap();
    router.push(`/classes/${id}`);
  }

  return (
    <TabScreen
      title="Classes"
      action={
        currentClasses.length > 0 &&
        (isWide ? (
          <Button icon="plus" compact {...newClassAction} />
        ) : (
          <IconButton icon="plus" variant="primary" {...newClassAction} />
        ))
      }
    >
      <QueryContent
        query={query}
        errorTitle="Your classes didn’t load"
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {() =>
          currentClasses.length > 0 ? (
            <ClassRows classes={currentClasses} />
          ) : (
            <RowGroup>
              <EmptyState
                icon="account-group-outline"
                title="Start a class"
                message="Name it, show its QR code, and your students are in."
                action={newClassAction}
              />
            </RowGroup>
          )
        }
      </QueryContent>

      <SectionLabel>Teaching tools</SectionLabel>
      <RowGroup>
        <ListRow
          icon="pencil-ruler"
          title="My lessons"
          detail="Build your own lessons and quizzes"
          onPress={() => router.push('/my-lessons')}
        />
        <ListRow
          icon="remote"
          title="Simulator Control"
          detail="Run a live scenario on a manikin"
          onPress={() => router.push('/simulator')}
        />
      </RowGroup>

      {archivedClasses.length > 0 && (
        <>
          <SectionLabel>Archived</SectionLabel>
          <ClassRows classes={archivedClasses} />
        </>
      )}

      {isCreating && (
        <NameSheet
          title="New class"
          submitLabel="Create class"
          noun="class"
          hint="Students see this when they join."
          onSubmit={createAndOpenClass}
          onClose={() => setIsCreating(false)}
        />
      )}
    </TabScreen>
  );
}

function ClassRows({ classes }: { classes: Class[] }): ReactElement {
  return (
    <PagedRowGroup>
      {classes.map((classInfo) => (
        <ClassRow key={classInfo.id} classInfo={classInfo} />
      ))}
    </PagedRowGroup>
  );
}
