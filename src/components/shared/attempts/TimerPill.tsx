import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useTheme, type FamilyName } from '@/src/theme';

type Props = Pick<ViewProps, 'aria-label' | 'children'> & { family: FamilyName };

export function TimerPill({ family, ...viewProps }: Props): ReactElement {
  const backgroundColor = useTheme().families[family].tint;
  return <View accessible role="timer" style={[styles.pill, { backgroundColor }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
