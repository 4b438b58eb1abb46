import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { IconButton } from './IconButton';
import { Screen, type ScreenContentProps } from './Screen';
import { Text } from './Text';

type Props = ScreenContentProps & { title: string; action?: ReactNode };

/** The root screen of a tab: a large title and the avatar that opens Account. */
export function TabScreen({ title, action, ...contentProps }: Props): ReactElement {
  const header = (
    <View style={styles.header}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {action}
      <IconButton
        icon="account"
        label="Account"
        variant="secondary"
        onPress={() => router.push('/account')}
      />
    </View>
  );
  return <Screen header={header} hasTabBar {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
