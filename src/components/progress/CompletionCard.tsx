import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Text } from '@/src/components/ui';
import type { ProgressSummary } from '@/src/data/api';
import { categoryNames, spacing } from '@/src/theme';

type Props = { summary: ProgressSummary };

export function CompletionCard({ summary: { overall, categories } }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.headline}>
        <Text variant="display" tabular>{`${overall.percent}%`}</Text>
        <Text variant="caption" tone="secondary" tabular>
          {`${overall.completedCount} of ${overall.availableCount} completed`}
        </Text>
      </View>
      <ProgressBar label="Overall progress" fraction={overall.percent / 100} />
      <View style={styles.categories}>
        {categories.map(({ category, percent }) => (
          <View key={category} style={styles.category}>
            <Text style={styles.name}>{categoryNames[category]}</Text>
            <ProgressBar
              label={`${categoryNames[category]} progress`}
              fraction={percent / 100}
              family={category}
              style={styles.bar}
            />
            <Text variant="caption" tone="secondary" align="right" tabular style={styles.percent}>
              {`${percent}%`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  categories: { gap: spacing.md, marginTop: spacing.sm },
  category: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { minWidth: 56 },
  bar: { flex: 1 },
  percent: { minWidth: 36 },
});
