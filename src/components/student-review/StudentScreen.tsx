import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { EmptyState, ListRow, navigateBack, RowGroup, StackScreen } from '@/src/components/ui';
import {
  useGetClassProgressQuery,
  useListStudentAttemptsQuery,
  useRemoveStudentMutation,
} from '@/src/data/api';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { spacing } from '@/src/theme';

import { StudentProfile } from './StudentProfile';
import { StudentResults } from './StudentResults';

export function StudentScreen(): ReactElement {
  const { classId, userId } = useLocalSearchParams<{ classId: string; userId: string }>();
  const progressQuery = useGetClassProgressQuery({ classId });
  const attemptsQuery = useListStudentAttemptsQuery({ classId, userId });
  const canEdit = useCanEditClass(classId);
  const [removeStudent] = useRemoveStudentMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  const { refetch: refetchProgress } = progressQuery;
  const { refetch: refetchAttempts } = attemptsQuery;
  const refetchAll = useCallback(
    () => Promise.all([refetchProgress(), refetchAttempts()]),
    [refetchProgress, refetchAttempts],
  );
  useLiveClass(classId, refetchAll);

  const student = progressQuery.data?.students.find((entry) => entry.userId === userId);

  const confirmRemoval = (): void =>
    requestConfirmation({
      title: `Remove ${student?.name}?`,
      message:
        'They lose this class’s assignments, and can’t rejoin until you invite them by email. Their results come back if they do.',
      confirmLabel: 'Remove',
      successMessage: 'Student removed',
      runAction: () => removeStudent({ classId, userId }).unwrap().then(navigateBack),
    });

  return (
    <StackScreen title={student?.name ?? 'Student'}>
      <QueryContent query={progressQuery} errorTitle="This student didn’t load">
        {({ assignments }) =>
          student ? (
            <>
              <StudentProfile
                classId={classId}
                userId={userId}
                student={student}
                canEdit={canEdit}
              />
              <QueryContent query={attemptsQuery} errorTitle="The attempts didn’t load">
                {(attempts) => (
                  <StudentResults
                    classId={classId}
                    assignments={assignments}
                    results={student.results}
                    attempts={attempts}
                  />
                )}
              </QueryContent>
              <RowGroup style={styles.removal}>
                <ListRow
                  icon="account-remove-outline"
                  title="Remove from class"
                  destructive
                  disabled={!canEdit}
                  onPress={confirmRemoval}
                />
              </RowGroup>
            </>
          ) : (
            <EmptyState
              icon="account-off-outline"
              family="neutral"
              title="Not in this class"
              message="Invite the student by email to bring them back."
            />
          )
        }
      </QueryContent>
      {dialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  removal: { marginTop: spacing.md },
});
