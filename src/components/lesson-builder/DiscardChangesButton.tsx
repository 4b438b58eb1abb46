import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '@/src/components/shared/DiscardDialog';
import { Button } from '@/src/components/ui';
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
      <DiscardDialog
        visible={isConfirming}
        message="You go back to what was last saved."
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
