import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, Text } from '@/src/components/ui';
import type { Assignment } from '@/src/data/api';
import type { ResultSummary } from '@/src/services/classResults';
import { formatCount } from '@/src/services/formatText';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/src/theme';

import {
  CELL_GAP,
  type ColumnWindow,
  MAX_NAME_WIDTH,
  ROW_PADDING,
  sliceColumns,
} from './gridLayout';

type Props = {
  assignments: Assignment[];
  summaries: ResultSummary[];
  columns: ColumnWindow;
  onChangePage: (direction: number) => void;
};

function ColumnPager({
  assignments,
  columns,
  onChangePage,
}: Omit<Props, 'summaries'>): ReactElement {
  const { startIndex, count } = columns;
  const range = count === 1 ? startIndex + 1 : `${startIndex + 1}–${startIndex + count}`;
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Earlier assignments"
        tone="brand"
        disabled={startIndex === 0}
        onPress={() => onChangePage(-1)}
      />
      <Text
        variant="micro"
        tone="secondary"
        align="center"
        aria-live="polite"
        tabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {`${range}\nof ${assignments.length}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Later assignments"
        tone="brand"
        disabled={startIndex + count === assignments.length}
        onPress={() => onChangePage(1)}
      />
    </View>
  );
}

export function GridHeader({ summaries, ...pagerProps }: Props): ReactElement {
  const { assignments, columns } = pagerProps;
  const visibleAssignments = sliceColumns(assignments, columns);
  const cellStyle = [styles.cell, { width: columns.columnWidth }];
  return (
    <>
      <View style={[styles.row, styles.titles]}>
        <View style={styles.label}>
          {columns.count < assignments.length ? (
            <ColumnPager {...pagerProps} />
          ) : (
            <Text variant="caption" tone="secondary">
              Student
            </Text>
          )}
        </View>
        {visibleAssignments.map(({ id, lessonTitle, dueAt }) => (
          <View key={id} style={cellStyle}>
            <Text variant="micro" align="center" numberOfLines={3} style={styles.title}>
              {lessonTitle}
            </Text>
            <Text variant="micro" tone="secondary" align="center">
              {format(dueAt, 'MMM d')}
            </Text>
          </View>
        ))}
      </View>
      <Divider inset={spacing.lg} />
      <View style={styles.row}>
        <Text variant="captionStrong" tone="secondary" style={styles.label}>
          Average
        </Text>
        {sliceColumns(summaries, columns).map(({ average, submittedCount }, index) => (
          <View
            key={visibleAssignments[index].id}
            accessible
            role="group"
            aria-label={`${visibleAssignments[index].lessonTitle}: average ${average ?? 'none'}, from ${formatCount(submittedCount, 'student')}`}
            style={cellStyle}
          >
            <Text variant="label" align="center" tabular>
              {average ?? '–'}
            </Text>
            <Text variant="micro" tone="secondary" align="center" tabular>
              {submittedCount} done
            </Text>
          </View>
        ))}
      </View>
      <Divider inset={spacing.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  titles: { alignItems: 'flex-end', paddingTop: spacing.md },
  label: { flex: 1, maxWidth: MAX_NAME_WIDTH, paddingLeft: spacing.xs },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
    marginBottom: -spacing.xs,
  },
  cell: { paddingLeft: CELL_GAP },
  title: { letterSpacing: -0.3, marginHorizontal: -CELL_GAP / 2 },
});
