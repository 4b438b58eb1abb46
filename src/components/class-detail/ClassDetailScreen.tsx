import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { IconButton, StackScreen } from '@/src/components/ui';
import { useGetClassQuery } from '@/src/data/api';

import { ClassPanes, ClassPanesSkeleton } from './ClassPanes';
import { ClassSettingsSheet } from './ClassSettingsSheet';

export function ClassDetailScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const query = useGetClassQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <StackScreen
      title={query.data?.name ?? 'Class'}
      scroll={!query.data}
      width="wide"
      action={
        <IconButton
          icon="cog-outline"
          label="Class settings"
          disabled={!canEdit}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <QueryContent
        query={query}
        errorTitle="This class didn’t load"
        skeleton={<ClassPanesSkeleton />}
      >
        {(classInfo) => (
          <>
            <ClassPanes classInfo={classInfo} />
            {isEditing && (
              <ClassSettingsSheet classInfo={classInfo} onClose={() => setIsEditing(false)} />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
