import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { outcomeFamilies, resultMarks } from '@/src/components/shared/classes/outcomeStyles';
import { Icon, Text, Touchable } from '@/src/components/ui';
import type { Assignment, AssignmentResult, StudentProgress } from '@/src/data/api';
import { describeResult, getOutcome, outcomeNames } from '@/src/services/classResults';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useTheme } from '@/src/theme';

import {
  CELL_GAP,
  type ColumnWindow,
  MAX_NAME_WIDTH,
  ROW_PADDING,
  sliceColumns,
} from './gridLayout';

type CellProps = { result: AssignmentResult; assignment: Assignment; now: Date; width: number };

function ResultCell({ result, assignment, now, width }: CellProps): ReactElement {
  const outcome = getOutcome(result, assignment, now);
  // A lesson has no pass mark, so its score is neither green nor red.
  const isUngradedScore = outcome === 'completed' && result.score !== undefined;
  const family = isUngradedScore ? 'neutral' : outcomeFamilies[outcome];
  const backgroundColor = useTheme().families[family].tint;
  const marks = [
    outcome === 'below_pass_mark' && resultMarks.belowPassMark,
    result.arrivedLate && resultMarks.arrivedLate,
    result.hasLateAnswers && resultMarks.hasLateAnswers,
  ];
  return (
    <View style={[styles.cell, { backgroundColor, width: width - CELL_GAP }]}>
      <Text
        variant={result.score === undefined ? 'micro' : 'label'}
        tone={isUngradedScore ? 'primary' : family}
        tabular
      >
        {result.score ?? (outcome === 'not_started' ? '–' : outcomeNames[outcome])}
      </Text>
      {marks.map(
        (mark) => mark && <Icon key={mark.icon} name={mark.icon} size={13} tone={family} />,
      )}
    </View>
  );
}

type Props = {
  student: StudentProgress;
  assignments: Assignment[];
  columns: ColumnWindow;
  now: Date;
  onPress: () => void;
};

export function GridRow({ student, assignments, columns, now, onPress }: Props): ReactElement {
  const name = (
    <Text
      variant="label"
      tone={student.userId ? 'primary' : 'secondary'}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.name}
    >
      {student.name}
    </Text>
  );
  if (!student.userId) {
    return (
      <View accessible style={styles.row}>
        {name}
        <Text
          variant="caption"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={{ width: columns.count * columns.columnWidth }}
        >
          Hasn’t joined yet
        </Text>
      </View>
    );
  }

  const results = sliceColumns(student.results, columns);
  const cells = sliceColumns(assignments, columns).map((assignment, index) => ({
    assignment,
    result: results[index],
  }));
  const descriptions = cells.map(
    ({ assignment, result }) =>
      `${assignment.lessonTitle}: ${result.score === undefined ? '' : `${result.score}, `}${describeResult(result, assignment, now)}`,
  );
  return (
    <Touchable
      aria-label={[student.name, ...descriptions].join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      {name}
      {cells.map((cell, index) => (
        <ResultCell key={index} now={now} width={columns.columnWidth} {...cell} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1, maxWidth: MAX_NAME_WIDTH, paddingHorizontal: spacing.xs },
  cell: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    marginLeft: CELL_GAP,
    borderRadius: radii.small,
  },
});
