import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resultMarks } from '@/src/components/shared/classes/outcomeStyles';
import { Icon, Text } from '@/src/components/ui';
import { PAGE_MARGIN, spacing } from '@/src/theme';

export function GridLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {Object.values(resultMarks).map(({ icon, meaning }) => (
        <View key={icon} style={styles.entry}>
          <Icon name={icon} size={14} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.meaning}>
            {meaning}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="secondary">
        Each score is the student’s best. Averages cover only work that was handed in.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: PAGE_MARGIN + spacing.xs,
  },
  meaning: { flexShrink: 1 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
