import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/src/components/ui';
import type { User } from '@/src/data/api';
import { spacing } from '@/src/theme';

type Props = { user: User };

const ROLE_NAMES: Record<User['role'], string> = {
  learner: 'Learner',
  educator: 'Educator',
  admin: 'Institution admin',
};

export function ProfileCard({ user }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon="account" size={72} round />
      <Text variant="heading" align="center" style={styles.text}>
        {user.displayName}
      </Text>
      <Text tone="secondary" align="center" style={styles.text}>
        {user.email}
      </Text>
      <Badge label={ROLE_NAMES[user.role]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { alignSelf: 'stretch' },
});
