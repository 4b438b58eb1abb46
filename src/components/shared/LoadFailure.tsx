import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = {
  title?: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  offlineMessage?: string;
};

/** The state of a query without data. Offline it has no Retry, because queries refetch on reconnection. */
export function LoadFailure({
  error,
  offlineMessage = 'It will load by itself when you’re back online.',
  ...errorProps
}: Props): ReactElement {
  return useIsOnline() ? (
    <ErrorState message={getErrorMessage(error)} {...errorProps} />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      family="neutral"
      title="This needs a connection"
      message={offlineMessage}
    />
  );
}
