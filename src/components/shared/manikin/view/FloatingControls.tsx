import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

type Props = { side: 'left' | 'right'; children: ReactNode };

/** A column of icon buttons in a top corner of the manikin, which the neck leaves free. */
export function FloatingControls({ side, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.column,
        {
          [side]: spacing.sm,
          backgroundColor: colors.surface,
          boxShadow: `0 1px 6px ${colors.shadow}`,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: spacing.sm, borderRadius: radii.pill },
});
