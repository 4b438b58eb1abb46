import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';

type Props = { error: unknown; onRetry: () => void };

export function LicenseLoadError({ error, onRetry }: Props): ReactElement {
  if (!hasErrorCode(error, 'forbidden')) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="lock-outline"
      title="For institution admins"
      message="Ask your institution’s admin about its license. Your own seat is shown in Account."
    />
  );
}
