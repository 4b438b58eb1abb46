import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { spacing } from '@/src/theme';

import { Text } from './Text';

type Props = { children: string; style?: StyleProp<TextStyle> };

export function SectionLabel({ children, style }: Props): ReactElement {
  return (
    <Text
      variant="overline"
      tone="secondary"
      role="heading"
      aria-level={2}
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
