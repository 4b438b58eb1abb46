import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type FamilyName, radii, spacing, useTheme } from '@/src/theme';

type Props = {
  position: DerivedValue<number>;
  durationSec: number;
  family: FamilyName;
  onSolid?: boolean;
};

/** A decorative bar that fills as playback advances. */
export function PositionBar({ position, durationSec, family, onSolid }: Props): ReactElement {
  const { colors, families } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: durationSec > 0 ? position.get() / durationSec : 0 }],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: onSolid ? families[family].shade : colors.track }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: onSolid ? colors.onSolid : families[family].foreground },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginVertical: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
