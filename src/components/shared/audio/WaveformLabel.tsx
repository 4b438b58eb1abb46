import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/src/components/ui';
import { radii } from '@/src/theme';

import type { LabelBox } from './labelLayout';

type Props = LabelBox & {
  position: SharedValue<number> | undefined;
  color: string;
  backgroundColor: string;
};

export const LABEL_HEIGHT = 22;

/** A click lasts less than one frame. */
const MIN_HIGHLIGHT_MS = 120;

/** An annotation's label, highlighted while `position` is inside the annotation. */
export function WaveformLabel({
  annotation,
  left,
  width,
  position,
  color,
  backgroundColor,
}: Props): ReactElement {
  const { startMs, label } = annotation;
  const endMs = Math.max(annotation.endMs, startMs + MIN_HIGHLIGHT_MS);
  const highlightStyle = useAnimatedStyle(() => {
    const positionMs = (position?.get() ?? 0) * 1000;
    return { opacity: positionMs > startMs && positionMs <= endMs ? 1 : 0 };
  });
  const renderText = (textColor: string): ReactElement => (
    <Text
      variant="micro"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { color: textColor }]}
    >
      {label}
    </Text>
  );
  return (
    <View style={[styles.label, { left, width }]}>
      {renderText(color)}
      <Animated.View style={[styles.highlight, { backgroundColor: color }, highlightStyle]}>
        {renderText(backgroundColor)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  // The box width is an estimate, so the text may extend past it.
  text: { marginHorizontal: -8, maxWidth: '200%' },
  highlight: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
