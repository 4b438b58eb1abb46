import type { ReactElement } from 'react';

import { describeStudent } from '@/src/components/shared/classes/describeStudent';
import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { useCanInviteToClass } from '@/src/components/shared/classes/useCanInviteToClass';
import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { ListRow, RowGroup, Sheet, Text } from '@/src/components/ui';
import {
  type RosterEntry,
  useCancelClassInvitationMutation,
  useResendClassInvitationMutation,
} from '@/src/data/api';
import { joinDetails } from '@/src/services/formatText';

type Props = { classId: string; entry: RosterEntry; onClose: () => void };

export function InvitationSheet({ classId, entry, onClose }: Props): ReactElement | null {
  const canEdit = useCanEditClass(classId);
  const canInvite = useCanInviteToClass(classId);
  const [resendInvitation] = useResendClassInvitationMutation();
  const [cancelInvitation] = useCancelClassInvitationMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  const { invitationId, email, name } = entry;
  if (!invitationId) return null;

  const resendAndClose = (): void => {
    onClose();
    void reportOutcome(
      resendInvitation({ classId, invitationId }).unwrap(),
      `Invitation sent to ${email}`,
    );
  };

  const confirmWithdrawal = (): void =>
    requestConfirmation({
      title: `Withdraw the invitation to ${name}?`,
      message: 'Its link will stop working.',
      confirmLabel: 'Withdraw',
      successMessage: 'Invitation withdrawn',
      runAction: () => cancelInvitation({ classId, invitationId }).unwrap().then(onClose),
    });

  return (
    <Sheet visible title={name} onClose={onClose}>
      <Text tone="secondary">{joinDetails([email, describeStudent(entry)])}</Text>
      <Text>Invited, but hasn’t joined yet. An invitation doesn’t use a seat.</Text>
      <RowGroup>
        <ListRow
          icon="email-sync-outline"
          title="Resend invitation"
          detail="The earlier link stops working"
          hidesChevron
          disabled={!canInvite}
          onPress={resendAndClose}
        />
        <ListRow
          icon="email-remove-outline"
          title="Withdraw invitation"
          destructive
          disabled={!canEdit}
          onPress={confirmWithdrawal}
        />
      </RowGroup>
      {dialog}
    </Sheet>
  );
}
