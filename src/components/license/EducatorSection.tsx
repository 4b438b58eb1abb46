import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Badge, ListRow, PagedRowGroup, RowGroup, SectionLabel } from '@/src/components/ui';
import { useRemoveEducatorMutation, type StaffMember } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { describeMember } from './describeMember';
import { EditAction } from './EditAction';
import { IS_LICENSE_EDITABLE } from './isLicenseEditable';

type Props = { educators: StaffMember[] };

export function EducatorSection({ educators }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [removeEducator] = useRemoveEducatorMutation();
  const { requestConfirmation, dialog } = useConfirmation();

  function confirmRemoval({ id, displayName }: StaffMember): void {
    requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        'They lose their educator’s seat and their classes. Their classes and published lessons pass to your institution, and you can hand them to another educator.',
      confirmLabel: 'Remove educator',
      successMessage: 'Educator removed',
      runAction: () => removeEducator({ userId: id }).unwrap(),
    });
  }

  return (
    <>
      <SectionLabel>Educators</SectionLabel>
      {IS_LICENSE_EDITABLE && (
        <RowGroup>
          <ListRow
            icon="account-plus-outline"
            title="Invite an educator"
            disabled={!isOnline}
            onPress={() => router.push('/license/invite')}
          />
        </RowGroup>
      )}
      <PagedRowGroup>
        {educators.map((educator) => (
          <ListRow
            key={educator.id}
            title={educator.displayName}
            detail={describeMember(educator)}
            trailing={educator.role === 'admin' && <Badge label="Admin" family="brand" />}
            trailingAction={
              educator.role !== 'admin' && (
                <EditAction
                  icon="minus-circle-outline"
                  label={`Remove ${educator.displayName}`}
                  onPress={() => confirmRemoval(educator)}
                />
              )
            }
          />
        ))}
      </PagedRowGroup>
      {dialog}
    </>
  );
}
