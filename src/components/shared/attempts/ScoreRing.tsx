import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/src/components/ui';
import { type FamilyName, useTheme } from '@/src/theme';

/** `score` is from 0 to 100. */
type Props = { score: number; family: FamilyName; size: number };

const STROKE_WIDTH = 7;

export function ScoreRing({ score, family, size }: Props): ReactElement {
  const { tint, foreground } = useTheme().families[family];
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={tint} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={foreground}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        )}
      </Svg>
      <Text variant="title" tabular allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
