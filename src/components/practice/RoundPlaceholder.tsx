import type { ReactElement } from 'react';

import { StepSkeleton } from '@/src/components/shared/lesson/StepSkeleton';
import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { StackScreen } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { title: string; error: unknown; onRetry: () => void };

/** The screen of a round that is not on the device yet. */
export function RoundPlaceholder({ title, error, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();

  if (isOnline && !error) return <StepSkeleton title={title} />;
  return (
    <StackScreen title={title} modal>
      <LoadFailure error={error} onRetry={onRetry} />
    </StackScreen>
  );
}
