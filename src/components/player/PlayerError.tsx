import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { returnToLearn } from '@/src/components/shared/lesson/navigation';
import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { EmptyState, StackScreen } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { toRequestError } from '@/src/data/requestError';

type Props = {
  title?: string;
  error: unknown;
  onRetry: () => void;
  offlineMessage?: string;
};

function Explanation({
  error,
  onRetry,
  offlineMessage = 'This isn’t downloaded yet. It will open when you’re back online, and stay on this device.',
}: Props): ReactElement {
  const { code, status } = toRequestError(error);
  if (code === 'premium_required') {
    return (
      <EmptyState
        icon="lock-outline"
        title="This is part of Premium"
        message="Subscribe, join a class or enter a license code to open it."
        action={{ label: 'Unlock', onPress: () => router.replace('/paywall') }}
      />
    );
  }
  if (status === 404 || status === 409) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title="This isn’t available"
        message={
          status === 404
            ? 'It may have been removed, or it isn’t assigned to you.'
            : getErrorMessage(error)
        }
        action={{ label: 'Back to Learn', onPress: returnToLearn }}
      />
    );
  }
  return <LoadFailure error={error} onRetry={onRetry} offlineMessage={offlineMessage} />;
}

/** Says why an item cannot be opened, and what to do about it. */
export function PlayerError(props: Props): ReactElement {
  return (
    <StackScreen title={props.title ?? ''} modal>
      <Explanation {...props} />
    </StackScreen>
  );
}
