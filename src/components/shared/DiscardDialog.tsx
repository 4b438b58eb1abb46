import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui';

type Props = {
  visible: boolean;
  message?: string;
  confirmLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function DiscardDialog({
  message = 'They haven’t been saved.',
  confirmLabel = 'Discard',
  ...dialogProps
}: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel="Keep editing"
      destructive
      {...dialogProps}
    />
  );
}
