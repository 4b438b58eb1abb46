import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type FamilyName,
  type IconName,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; family?: FamilyName; icon?: IconName };

export function Badge({ label, family = 'neutral', icon }: Props): ReactElement {
  const backgroundColor = useTheme().families[family].tint;
  // The outer row keeps the pill at its content width in a column and centered in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} tone={family} />}
        <Text variant="captionStrong" tone={family} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
