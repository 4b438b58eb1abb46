import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState, Screen } from '@/src/components/ui';

/** Replaces the root layout when rendering throws, so it cannot use the store. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <ErrorState
        title="Something went wrong"
        message="Bellside ran into a problem. Your saved results and downloads are still here."
        onRetry={retry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
