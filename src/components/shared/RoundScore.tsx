import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import { spacing } from '@/src/theme';

type Props = { correctCount: number; totalCount: number; advice: string };

export function RoundScore({ correctCount, totalCount, advice }: Props): ReactElement {
  return (
    <Card family="brand" style={styles.card}>
      <Text variant="overline" tone="brand">
        Round complete
      </Text>
      <Text variant="display" tabular>{`${correctCount} of ${totalCount}`}</Text>
      <Text align="center">{advice}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
