import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/src/components/ui';
import { radii, spacing, useIsLargeText } from '@/src/theme';

const LABEL = 'Practice placement';

function openPlacement(): void {
  router.push('/placement');
}

/** At a large text size only an icon fits beside the screen's title. */
export function PracticeButton(): ReactElement {
  return useIsLargeText() ? (
    <IconButton icon="target" label={LABEL} variant="primary" onPress={openPlacement} />
  ) : (
    <Button
      label="Practice"
      accessibilityLabel={LABEL}
      compact
      onPress={openPlacement}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
