import type { ReactNode } from 'react';

import { EmptyState, ErrorState, SkeletonRows } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props<Data> = {
  query: { currentData?: Data; error?: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading, offline or error state. Data outlasts a failed refresh. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  errorTitle,
  children,
}: Props<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { currentData, error, refetch } = query;
  if (hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="link-variant-off"
        family="neutral"
        title="This isn’t available"
        message="It may have been removed, or it belongs to another account."
      />
    );
  }
  if (currentData !== undefined) return children(currentData);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        family="neutral"
        title="This needs a connection"
        message="It will load by itself when you’re back online."
      />
    );
  }
  return error ? (
    <ErrorState title={errorTitle} message={getErrorMessage(error)} onRetry={refetch} />
  ) : (
    skeleton
  );
}
