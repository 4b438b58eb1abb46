import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type FamilyName, radii, spacing, useTheme } from '@/src/theme';

import { Touchable } from './Touchable';

type Props = ViewProps & {
  /** Fills the card with this family's tint, or with its solid color if `solid` is set. */
  family?: FamilyName;
  solid?: boolean;
  /** Adds a shadow, for a card that floats over other content. */
  elevated?: boolean;
  onPress?: () => void;
};

export function Card({
  family,
  solid,
  elevated,
  onPress,
  style,
  ...viewProps
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const backgroundColor = family ? families[family][solid ? 'solid' : 'tint'] : colors.surface;
  const cardStyle = [
    styles.card,
    { backgroundColor },
    elevated && { boxShadow: `0 4px 20px ${colors.shadow}` },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card },
});
