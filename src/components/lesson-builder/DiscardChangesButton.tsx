import { type ReactElement, useState } from 'react';

import { Button, ConfirmDialog } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { onDiscard: () => void };

export function DiscardChangesButton({ onDiscard }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Discard unsaved changes"
        variant="plain"
        family="error"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Discard your changes?"
        message="You go back to what was last saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
