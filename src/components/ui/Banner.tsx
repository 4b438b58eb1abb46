import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type FamilyName,
  type IconName,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/src/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  message: string;
  title?: string;
  family?: FamilyName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

const DEFAULT_ICONS: Partial<Record<FamilyName, IconName>> = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

export function Banner({
  message,
  title,
  family = 'brand',
  icon,
  action,
  onDismiss,
  style,
}: Props): ReactElement {
  const backgroundColor = useTheme().families[family].tint;
  return (
    <View
      role={family === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[family] ?? 'information-outline'} size={20} tone={family} />
      <View style={styles.text}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
      </View>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          variant="plain"
          family={family}
          compact
        />
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" tone={family} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, padding: spacing.md },
});
