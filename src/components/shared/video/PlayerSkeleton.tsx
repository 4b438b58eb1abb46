import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/src/components/ui';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/src/theme';

const CONTROL_SHAPE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, radius: radii.pill };

/** The loading state of a PlayerCard. */
export function PlayerSkeleton(): ReactElement {
  const { surface, track } = useTheme().colors;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading video"
      style={[styles.card, { backgroundColor: surface }]}
    >
      <View style={[styles.picture, { backgroundColor: track }]} />
      <View style={styles.controls}>
        <Skeleton height={6} />
        <View style={styles.row}>
          <Skeleton {...CONTROL_SHAPE} />
          <View style={styles.spacer} />
          <Skeleton {...CONTROL_SHAPE} />
          <Skeleton {...CONTROL_SHAPE} />
          <Skeleton {...CONTROL_SHAPE} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 16 / 9 },
  controls: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.sm },
  spacer: { flex: 1 },
});
