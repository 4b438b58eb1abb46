import type { ReactElement } from 'react';

import { EmptyState, ErrorState, SkeletonRows, StackScreen } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { title: string; error: unknown; onRetry: () => void };

/** The screen of a round that is not on the device yet. */
export function RoundPlaceholder({ title, error, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();

  function renderState(): ReactElement {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          family="neutral"
          title="No round on this device"
          message="Connect to the internet to get your next patients."
        />
      );
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
    ) : (
      <SkeletonRows />
    );
  }

  return (
    <StackScreen title={title} modal>
      {renderState()}
    </StackScreen>
  );
}
