import type { ReactElement } from 'react';

import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { Banner } from '@/src/components/ui';
import { useAcceptStaffInvitationMutation, useListMyStaffInvitationsQuery } from '@/src/data/api';

/** The invitations to the account's verified address, which need no mailed token. */
export function StaffInvitationBanners(): ReactElement[] {
  const { data: invitations = [] } = useListMyStaffInvitationsQuery();
  const [acceptStaffInvitation] = useAcceptStaffInvitationMutation();
  return invitations.map(({ id, role, institutionName }) => (
    <Banner
      key={id}
      icon="school-outline"
      title={institutionName}
      message={`You’re invited to be ${role === 'admin' ? 'the admin' : 'an educator'}.`}
      action={{
        label: 'Accept',
        onPress: () =>
          reportOutcome(
            acceptStaffInvitation({ id, acceptStaffInvitationRequest: {} }).unwrap(),
            `Welcome to ${institutionName}`,
          ),
      }}
    />
  ));
}
