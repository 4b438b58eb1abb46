import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { title?: string; error: unknown; onRetry: () => void; isRetrying?: boolean };

/** The state of a query without data. Offline it has no Retry, because queries refetch on reconnection. */
export function LoadFailure({ error, ...errorProps }: Props): ReactElement {
  return useIsOnline() ? (
    <ErrorState message={getErrorMessage(error)} {...errorProps} />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      family="neutral"
      title="This needs a connection"
      message="It will load by itself when you’re back online."
    />
  );
}
