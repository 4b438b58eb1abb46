import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatisticCard } from '@/src/components/shared/classes/StatisticCard';
import { Badge, ChipRow, type Option, SegmentedControl, Text } from '@/src/components/ui';
import type { ClassSummary } from '@/src/services/classResults';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { PAGE_MARGIN, spacing, useIsWideLayout } from '@/src/theme';

export type DashboardView = 'students' | 'questions';

type Props = {
  summary: ClassSummary;
  status: keyof typeof STATUS_BADGES;
  view: DashboardView;
  onChangeView: (view: DashboardView) => void;
  groupNames: string[];
  groupName: string;
  onChangeGroup: (groupName: string) => void;
};

export const ALL_GROUPS = '';

const STATUS_BADGES = {
  live: <Badge label="Live" icon="circle-medium" family="success" />,
  stale: <Badge label="Not updating" icon="pause" family="warning" />,
  archived: <Badge label="Archived" icon="archive-outline" />,
};

const VIEW_OPTIONS: Option<DashboardView>[] = [
  { value: 'students', label: 'Students' },
  { value: 'questions', label: 'Questions' },
];

export function DashboardHeader({
  summary,
  status,
  view,
  onChangeView,
  groupNames,
  groupName,
  onChangeGroup,
}: Props): ReactElement {
  const isWide = useIsWideLayout();
  const { average, studentCount, submitterCount, workingCount, handedInPercent } = summary;
  const groupOptions = [ALL_GROUPS, ...groupNames].map((value) => ({
    value,
    label: value || 'All groups',
  }));

  const statusLine = (
    <View style={styles.status}>
      {STATUS_BADGES[status]}
      <Text variant="caption" tone="secondary">
        {joinDetails([
          formatCount(studentCount, 'student'),
          workingCount > 0 && `${workingCount} in progress`,
        ])}
      </Text>
    </View>
  );
  const statistics = (
    <View style={styles.row}>
      <StatisticCard
        value={String(average ?? '–')}
        label={groupName === ALL_GROUPS ? 'Class average' : 'Group average'}
        detail={`Of ${formatCount(submitterCount, 'student')}`}
      />
      <StatisticCard
        value={handedInPercent === null ? '–' : `${handedInPercent}%`}
        label="Handed in"
        detail="Of work so far"
      />
    </View>
  );
  const viewControl = (
    <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
  );

  return (
    <View style={styles.header}>
      {isWide ? (
        <View style={[styles.row, styles.wideRow]}>
          <View style={styles.pane}>{statistics}</View>
          <View style={styles.pane}>
            {statusLine}
            {viewControl}
          </View>
        </View>
      ) : (
        <>
          {statusLine}
          {statistics}
          {viewControl}
        </>
      )}
      {groupNames.length > 0 && (
        <ChipRow label="Group" options={groupOptions} value={groupName} onChange={onChangeGroup} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md, paddingHorizontal: PAGE_MARGIN },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  wideRow: { gap: spacing.xl },
  pane: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
});
