import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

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

/** The action moves under the text when it would leave the text less than this. */
const MIN_TEXT_WIDTH = 176;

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
  const { fontScale } = useWindowDimensions();
  const backgroundColor = useTheme().families[family].tint;
  return (
    <View
      role={family === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[family] ?? 'information-outline'} size={20} tone={family} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="caption">{message}</Text>
        </View>
        {action && <Button {...action} variant="plain" family={family} compact />}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
