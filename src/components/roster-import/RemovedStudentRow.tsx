import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { Badge, Button, ListRow, showToast } from '@/src/components/ui';
import { type RosterRow, useImportRosterMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { spacing } from '@/src/theme';

type Props = { classId: string; row: RosterRow; onInvited: () => void };

export function RemovedStudentRow({ classId, row, onInvited }: Props): ReactElement {
  const canEdit = useCanEditClass(classId);
  const [importRoster, { isLoading, isSuccess }] = useImportRosterMutation();
  const title = row.name || row.email;

  async function reinviteStudent(): Promise<void> {
    const importRosterRequest = { rows: [row], reinviteRemoved: true };
    const { error } = await importRoster({ classId, importRosterRequest });
    if (error) showToast(getErrorMessage(error), 'error');
    else onInvited();
  }

  return (
    <ListRow
      title={title}
      detail={row.name && row.email}
      trailing={isSuccess && <Badge label="Invited" family="success" icon="check" />}
    >
      {!isSuccess && (
        <Button
          label="Invite again"
          accessibilityLabel={`Invite ${title} again`}
          variant="secondary"
          compact
          loading={isLoading}
          disabled={!canEdit}
          onPress={reinviteStudent}
          style={styles.button}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
