import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, ProgressBar, Text } from '@/src/components/ui';
import type { ProgressSummary } from '@/src/data/api';
import { categoryNames, spacing } from '@/src/theme';

type Props = { summary: ProgressSummary };

/** Column widths at a font scale of 1, which keep the bars aligned. */
const NAME_WIDTH = 52;
const PERCENT_WIDTH = 36;

export function CompletionCard({ summary: { overall, categories } }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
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
            <Text style={{ minWidth: NAME_WIDTH * fontScale }}>{categoryNames[category]}</Text>
            <ProgressBar
              label={`${categoryNames[category]} progress`}
              fraction={percent / 100}
              family={category}
              style={styles.bar}
            />
            <Text
              variant="caption"
              tone="secondary"
              align="right"
              tabular
              style={{ minWidth: PERCENT_WIDTH * fontScale }}
            >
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

  bar: { flex: 1 },
});
