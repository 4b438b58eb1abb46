import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui';
import {
  type FamilyName,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/src/theme';

type Props = { text: string; family: FamilyName };

/** A few words over the manikin's bottom left corner. */
export function ManikinNote({ text, family }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.note, isLargeText && styles.narrow, { backgroundColor }]}>
      <Text
        variant="captionStrong"
        tone={family}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        tabular
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  // Leaves the other corner to a RegionButton.
  narrow: { maxWidth: '42%' },
});
