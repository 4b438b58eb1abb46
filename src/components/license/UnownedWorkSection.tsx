import { useState, type ReactElement } from 'react';

import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { ListRow, OptionSheet, PagedRowGroup, SectionLabel } from '@/src/components/ui';
import {
  useTransferWorkMutation,
  type StaffMember,
  type TransferWorkRequest,
  type UnownedWork,
} from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { joinDetails } from '@/src/services/formatText';

import { IS_LICENSE_EDITABLE } from './isLicenseEditable';

type Props = { work: UnownedWork; educators: StaffMember[] };

type Item = { id: string; title: string; kind: 'Class' | 'Lesson' };

function buildTransfer({ id, kind }: Item, educatorId: string): TransferWorkRequest {
  return {
    educatorId,
    classIds: kind === 'Class' ? [id] : [],
    lessonIds: kind === 'Lesson' ? [id] : [],
  };
}

/** Classes and lessons whose educator was removed or deleted their account. */
export function UnownedWorkSection({ work, educators }: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const [transferWork] = useTransferWorkMutation();
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const { requestConfirmation, dialog } = useConfirmation();
  const items = [
    ...work.classes.map(({ id, name }): Item => ({ id, title: name, kind: 'Class' })),
    ...work.lessons.map(({ id, title }): Item => ({ id, title, kind: 'Lesson' })),
  ];
  if (items.length === 0) return dialog;

  function confirmTransfer(item: Item, educatorId: string): void {
    const educator = educators.find(({ id }) => id === educatorId);
    requestConfirmation({
      title: `Hand over to ${educator?.displayName}?`,
      message: `${item.title} becomes theirs. You can’t take it back while they are an educator.`,
      confirmLabel: 'Hand over',
      successMessage: `${item.kind} handed over`,
      destructive: false,
      runAction: () =>
        transferWork({ transferWorkRequest: buildTransfer(item, educatorId) }).unwrap(),
    });
  }

  return (
    <>
      <SectionLabel>Needs an educator</SectionLabel>
      <PagedRowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            icon={item.kind === 'Class' ? 'account-group-outline' : 'book-open-outline'}
            family="warning"
            title={item.title}
            detail={joinDetails([item.kind, IS_LICENSE_EDITABLE && 'Choose who takes over'])}
            accessibilityLabel={`Hand over ${item.title}`}
            disabled={!isOnline}
            onPress={IS_LICENSE_EDITABLE ? () => setSelectedItem(item) : undefined}
          />
        ))}
      </PagedRowGroup>
      {selectedItem && (
        <OptionSheet
          visible
          label={`Who takes over ${selectedItem.title}?`}
          options={educators.map(({ id, displayName, email }) => ({
            value: id,
            label: displayName,
            detail: email,
          }))}
          value=""
          onChange={(educatorId) => confirmTransfer(selectedItem, educatorId)}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {dialog}
    </>
  );
}
