import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui';

import { reportOutcome } from './reportOutcome';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** True by default. */
  destructive?: boolean;
  runAction: () => Promise<unknown>;
};

type Result = {
  requestConfirmation: (confirmation: Confirmation) => void;
  dialog: ReactElement | null;
};

/** Asks before a destructive action, runs it and reports the outcome. Render `dialog` once. */
export function useConfirmation(): Result {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [status, setStatus] = useState<'closed' | 'open' | 'running'>('closed');

  async function confirmAction({ runAction, successMessage }: Confirmation): Promise<void> {
    setStatus('running');
    await reportOutcome(runAction(), successMessage);
    setStatus('closed');
  }

  return {
    requestConfirmation: (nextConfirmation) => {
      setConfirmation(nextConfirmation);
      setStatus('open');
    },
    dialog: confirmation && (
      <ConfirmDialog
        visible={status !== 'closed'}
        title={confirmation.title}
        message={confirmation.message}
        confirmLabel={confirmation.confirmLabel}
        destructive={confirmation.destructive ?? true}
        loading={status === 'running'}
        onConfirm={() => confirmAction(confirmation)}
        onCancel={() => setStatus('closed')}
      />
    ),
  };
}
