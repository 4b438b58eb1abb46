import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';

import { describeEndDate } from '@/src/components/shared/licenses/describeEndDate';
import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { ListRow, PagedRowGroup, SectionLabel } from '@/src/components/ui';
import {
  useInviteEducatorMutation,
  useWithdrawStaffInvitationMutation,
  type PendingInvitation,
} from '@/src/data/api';

import { EditAction } from './EditAction';

type Props = { invitations: PendingInvitation[] };

function describeInvitation({ role, expiresAt }: PendingInvitation): string {
  const validity = isPast(expiresAt) ? 'Link expired' : describeEndDate(expiresAt, false);
  return `${role === 'admin' ? 'Admin' : 'Educator'} · ${validity}`;
}

export function InvitationSection({ invitations }: Props): ReactElement | null {
  const [inviteEducator] = useInviteEducatorMutation();
  const [withdrawStaffInvitation] = useWithdrawStaffInvitationMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  if (invitations.length === 0) return dialog;

  function resendInvitation({ email }: PendingInvitation): void {
    void reportOutcome(
      inviteEducator({ inviteEducatorRequest: { email } }).unwrap(),
      'Invitation sent again',
    );
  }

  function confirmWithdrawal({ id, email }: PendingInvitation): void {
    requestConfirmation({
      title: 'Withdraw this invitation?',
      message: `The link that was sent to ${email} stops working.`,
      confirmLabel: 'Withdraw',
      successMessage: 'Invitation withdrawn',
      runAction: () => withdrawStaffInvitation({ id }).unwrap(),
    });
  }

  return (
    <>
      <SectionLabel>Invited</SectionLabel>
      <PagedRowGroup>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            title={invitation.email}
            detail={describeInvitation(invitation)}
            trailingAction={
              <>
                {invitation.role === 'educator' && (
                  <EditAction
                    icon="email-sync-outline"
                    label={`Resend to ${invitation.email}`}
                    onPress={() => resendInvitation(invitation)}
                  />
                )}
                <EditAction
                  icon="minus-circle-outline"
                  label={`Withdraw from ${invitation.email}`}
                  onPress={() => confirmWithdrawal(invitation)}
                />
              </>
            }
          />
        ))}
      </PagedRowGroup>
      {dialog}
    </>
  );
}
