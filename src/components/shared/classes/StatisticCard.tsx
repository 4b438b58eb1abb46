import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/src/theme';

type Props = { value: string; label: string; detail: string };

/** One figure of a row of figures. */
export function StatisticCard({ value, label, detail }: Props): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Text variant="title" tabular>
        {value}
      </Text>
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: spacing.md },
});
