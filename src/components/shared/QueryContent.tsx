import type { ReactNode } from 'react';

import { EmptyState, SkeletonRows } from '@/src/components/ui';
import { hasErrorCode } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { LoadFailure } from './LoadFailure';

type Props<Data> = {
  query: { currentData?: Data; error?: unknown; isFetching?: boolean; refetch: () => unknown };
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
  const { currentData, error, isFetching, refetch } = query;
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
  if (isOnline && !error) return skeleton;
  return <LoadFailure title={errorTitle} error={error} onRetry={refetch} isRetrying={isFetching} />;
}
