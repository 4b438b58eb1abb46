import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type FamilyName, radii, useTheme } from '@/src/theme';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  family?: FamilyName;
  style?: StyleProp<ViewStyle>;
};

const BAR_HEIGHT = 8;

export function ProgressBar({ fraction, label, family = 'brand', style }: Props): ReactElement {
  const { colors, families } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <View
        style={[
          styles.fill,
          percent > 0 && styles.started,
          { width: `${percent}%`, backgroundColor: families[family].foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
  started: { minWidth: BAR_HEIGHT },
});
