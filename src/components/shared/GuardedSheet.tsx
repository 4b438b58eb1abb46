import { type ComponentProps, type ReactElement, useState } from 'react';

import { Sheet } from '@/src/components/ui';

import { DiscardDialog } from './DiscardDialog';

type Props = Omit<ComponentProps<typeof Sheet>, 'visible'> & { isDirty: boolean };

/** A sheet that asks before it closes while `isDirty` is true. Mount it only while it is open. */
export function GuardedSheet({ isDirty, onClose, children, ...sheetProps }: Props): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet visible onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose} {...sheetProps}>
      {children}
      <DiscardDialog
        visible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
