import type { ReactElement } from 'react';

import { NameSheet } from '@/src/components/shared/NameSheet';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { ListRow, RowGroup } from '@/src/components/ui';
import { type Class, useArchiveClassMutation, useRenameClassMutation } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { classInfo: Class; onClose: () => void };

export function ClassSettingsSheet({ classInfo, onClose }: Props): ReactElement {
  const classId = classInfo.id;
  const isOnline = useIsOnline();
  const [renameClass] = useRenameClassMutation();
  const [archiveClass] = useArchiveClassMutation();
  const { requestConfirmation, dialog } = useConfirmation();

  const confirmArchiving = (): void =>
    requestConfirmation({
      title: `Archive ${classInfo.name}?`,
      message:
        'Its assignments close, and students who are in no other class lose their seat. Results are kept, and you can restore the class later.',
      confirmLabel: 'Archive',
      successMessage: 'Class archived',
      runAction: () => archiveClass({ classId }).unwrap().then(onClose),
    });

  return (
    <NameSheet
      title="Class settings"
      submitLabel="Save"
      noun="class"
      initialName={classInfo.name}
      onSubmit={(name) => renameClass({ classId, classNameRequest: { name } }).unwrap()}
      onClose={onClose}
      renderActions={() => (
        <>
          <RowGroup>
            <ListRow
              icon="archive-outline"
              title="Archive class"
              detail="For the end of term. Frees its seats."
              destructive
              disabled={!isOnline}
              onPress={confirmArchiving}
            />
          </RowGroup>
          {dialog}
        </>
      )}
    />
  );
}
