import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FamilyName, type IconName, spacing } from '@/src/theme';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  family?: FamilyName;
  action?: { label: string; onPress: () => void; disabled?: boolean; loading?: boolean };
};

export function EmptyState({
  icon,
  title,
  message,
  family = 'brand',
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} family={family} size={64} round />
      <Text variant="heading" role="heading" aria-level={2} align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  action: { minWidth: 160, marginTop: spacing.md },
});
