import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { textStyles, type TextVariant } from '@/src/theme';

import { type Tone, useForegroundColor } from './useForegroundColor';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Fixed-width numerals, for times and scores. */
  tabular?: boolean;
};

// At 200% a single word in these variants would be wider than a 320 pt screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  titleSmall: 1.4,
  heading: 1.6,
  lead: 1.8,
};

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  tabular,
  style,
  ...textProps
}: Props): ReactElement {
  const color = useForegroundColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], { color, textAlign: align }, tabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
