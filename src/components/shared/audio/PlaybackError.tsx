import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { usePlaybackErrorMessage } from './usePlaybackErrorMessage';

/** The caption of a playback whose status is `error`. */
export function PlaybackError(): ReactElement {
  const isOnline = useIsOnline();
  const message = usePlaybackErrorMessage();
  return (
    <Text variant="caption" tone={isOnline ? 'error' : 'secondary'} role="alert">
      {message}
    </Text>
  );
}
