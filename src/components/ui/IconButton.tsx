import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type FamilyName, type IconName, MIN_TOUCH_SIZE, radii } from '@/src/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { type ControlVariant, useControlColors } from './useControlColors';
import { type Tone, useForegroundColor } from './useForegroundColor';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  family?: FamilyName;
  /** Icon color of the `plain` variant. */
  tone?: Tone;
  size?: number;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  family = 'brand',
  tone = 'primary',
  size = MIN_TOUCH_SIZE,
  loading,
  disabled,
  style,
}: Props): ReactElement {
  const { backgroundColor, color } = useControlColors(variant, family);
  const toneColor = useForegroundColor(tone);
  const iconColor = variant === 'plain' ? toneColor : color;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={label}
      aria-busy={loading}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
    >
      {loading ? (
        <ActivityIndicator color={iconColor} aria-hidden />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.55)} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
