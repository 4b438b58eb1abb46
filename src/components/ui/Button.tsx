import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type FamilyName,
  type IconName,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ControlVariant, useControlColors } from './useControlColors';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  /** Use `error` for a destructive action. */
  family?: FamilyName;
  icon?: IconName;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  family = 'brand',
  icon,
  compact,
  loading,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { backgroundColor, color } = useControlColors(variant, family);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        compact && styles.compact,
        loading && styles.loading,
        { backgroundColor },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
