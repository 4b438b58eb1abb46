import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type FamilyName,
  type IconName,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/src/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  detail?: string;
  /** Shown in a tinted tile before the title, except at large text sizes. */
  icon?: IconName;
  /** Shown after the title. A pressable row with nothing trailing shows a chevron. */
  trailingIcon?: IconName;
  family?: FamilyName;
  /** Non-interactive content, inside the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls, outside the pressable area so that buttons do not nest. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  /** Rendered under the detail line. */
  children?: ReactNode;
  /** For a row that acts or selects instead of opening something, or whose picture invites a press. */
  hidesChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  trailingIcon,
  family = 'brand',
  leading,
  trailing,
  leadingAction,
  trailingAction,
  children,
  hidesChevron,
  destructive,
  disabled,
  onPress,
  accessibilityLabel,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const iconFamily = destructive ? 'error' : family;
  const hasTrailingContent = Boolean(trailing || trailingIcon || trailingAction);
  const hasChevron = onPress !== undefined && !hasTrailingContent && !hidesChevron && !destructive;
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} family={iconFamily} size={40} />}
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <Text variant="bodyStrong" tone={destructive ? 'error' : 'primary'}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {trailingIcon && <Icon name={trailingIcon} tone={iconFamily} />}
      {hasChevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  );
  return (
    <View style={[styles.row, Boolean(trailingAction) && styles.rowWithAction]} testID={testID}>
      {leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          disabled={disabled}
          aria-label={accessibilityLabel}
          style={[styles.content, styles.pressable]}
          pressedStyle={{ backgroundColor: colors.track }}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingAction}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  rowWithAction: { paddingRight: spacing.xs },
  leadingAction: { marginRight: spacing.md },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // Extends the pressed highlight beyond the content without moving the content.
  pressable: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
  // Leaves room for a trailing icon, and moves a badge under the text.
  largeText: { flexBasis: '75%' },
});
