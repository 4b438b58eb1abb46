import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { EmptyState } from '@/src/components/ui';

type Props = { classId: string; isArchived: boolean; hasAssignments: boolean };

/** For a class that lacks assignments or students. */
export function EmptyDashboard({ classId, isArchived, hasAssignments }: Props): ReactElement {
  const canEdit = useCanEditClass(classId);
  if (isArchived) {
    return (
      <EmptyState
        icon="archive-outline"
        family="neutral"
        title="No results"
        message="This class was archived without any. Restore it to assign work."
      />
    );
  }
  return hasAssignments ? (
    <EmptyState
      icon="account-plus-outline"
      title="No students yet"
      message="Share the class’s code or import a roster. Each student gets a row here."
      action={{ label: 'Show QR code', onPress: () => router.push(`/classes/${classId}/qr-code`) }}
    />
  ) : (
    <EmptyState
      icon="chart-box-outline"
      title="No results yet"
      message="Assign a lesson, quiz, case or assessment, and results appear here as students work."
      action={{
        label: 'New assignment',
        disabled: !canEdit,
        onPress: () => router.push(`/assignments/new?classId=${classId}`),
      }}
    />
  );
}
