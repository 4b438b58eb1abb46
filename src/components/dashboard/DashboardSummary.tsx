import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { ClassSummary } from '@/src/services/classResults';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

type StatisticProps = { value: string; label: string; detail: string };

function Statistic({ value, label, detail }: StatisticProps): ReactElement {
  return (
    <Card accessible style={styles.statistic}>
      <Text variant="title" tabular>
        {value}
      </Text>
      <Text variant="captionStrong">{label}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Card>
  );
}

type Props = { summary: ClassSummary; averageLabel: string; isStale: boolean };

export function DashboardSummary({ summary, averageLabel, isStale }: Props): ReactElement {
  const { average, studentCount, submitterCount, workingCount, handedInPercent } = summary;
  const isLive = useIsOnline() && !isStale;
  return (
    <>
      <View style={[styles.row, styles.status]}>
        {isLive ? (
          <Badge label="Live" icon="circle-medium" family="success" />
        ) : (
          <Badge label="Not updating" icon="pause" family="warning" />
        )}
        <Text variant="caption" tone="secondary" style={styles.counts}>
          {joinDetails([
            formatCount(studentCount, 'student'),
            workingCount > 0 && `${workingCount} in progress`,
          ])}
        </Text>
      </View>
      <View style={styles.row}>
        <Statistic
          value={String(average ?? '–')}
          label={averageLabel}
          detail={`From ${formatCount(submitterCount, 'student')}`}
        />
        <Statistic
          value={handedInPercent === null ? '–' : `${handedInPercent}%`}
          label="Handed in"
          detail="Of work so far"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  status: { alignItems: 'center' },
  counts: { flex: 1 },
  statistic: { flex: 1, gap: 0, paddingVertical: spacing.md },
});
