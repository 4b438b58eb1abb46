import type { ReactElement } from 'react';

import { StepSkeleton } from '@/src/components/shared/lesson/StepSkeleton';
import { EmptyState, ErrorState, StackScreen } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { title: string; error: unknown; onRetry: () => void };

/** The screen of a round that is not on the device yet. */
export function RoundPlaceholder({ title, error, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();

  if (isOnline && !error) return <StepSkeleton title={title} />;
  return (
    <StackScreen title={title} modal>
      {isOnline ? (
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          family="neutral"
          title="No round on this device"
          message="Connect to the internet to get your next patients."
        />
      )}
    </StackScreen>
  );
}
