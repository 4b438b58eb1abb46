import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

type Props = { title?: string; message: string; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
  isRetrying,
}: Props): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        family="error"
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: onRetry, loading: isRetrying }}
      />
    </View>
  );
}
