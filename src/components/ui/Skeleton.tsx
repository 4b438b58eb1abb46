import range from 'lodash/range';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/src/theme';

import { RowGroup } from './RowGroup';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

// Widened, because Expo's web types declare these keys on ViewStyle with incompatible types.
const PULSE_ANIMATION: object = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.small,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.track;
  const pulseStyle = useReducedMotion() ? undefined : PULSE_ANIMATION;
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}

type SkeletonRowsProps = { rowCount?: number };

/** The loading state of a RowGroup. */
export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.control} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
