import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/src/components/ui';
import type { User } from '@/src/data/api';
import { spacing, useIsLargeText } from '@/src/theme';

type Props = { user: User };

const ROLE_NAMES: Record<User['role'], string> = {
  learner: 'Learner',
  educator: 'Educator',
  admin: 'Institution admin',
};

export function ProfileCard({ user }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon="account" size={48} round />}
      <View style={styles.details}>
        <Text variant="lead">{user.displayName}</Text>
        <Text variant="caption" tone="secondary" style={styles.email}>
          {user.email}
        </Text>
        <Badge
          label={ROLE_NAMES[user.role]}
          family={user.role === 'learner' ? 'neutral' : 'brand'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  email: { marginBottom: spacing.sm },
});
