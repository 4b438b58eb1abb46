import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerLine } from '@/src/components/shared/classes/AnswerLine';
import { ProgressBar, Text } from '@/src/components/ui';
import type { QuestionStatistics } from '@/src/data/api';
import { type FamilyName, spacing } from '@/src/theme';

function getFamily(correctFraction: number): FamilyName {
  if (correctFraction < 0.5) return 'error';
  return correctFraction < 0.7 ? 'warning' : 'success';
}

type Props = { statistics: QuestionStatistics };

export function QuestionStatisticsRow({ statistics }: Props): ReactElement {
  const { question, number, correctCount, studentCount, commonestWrongAnswer } = statistics;
  const fraction = correctCount / studentCount;
  const family = getFamily(fraction);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="captionStrong" tone="secondary">
          {number === null ? 'From an earlier version' : `Question ${number}`}
        </Text>
        <View style={styles.result}>
          <ProgressBar
            fraction={fraction}
            family={family}
            label="Students who answered correctly"
            style={styles.bar}
          />
          <Text variant="captionStrong" tone={family} tabular>
            {correctCount} of {studentCount} right
          </Text>
        </View>
      </View>
      <Text variant="bodyStrong">{question.prompt}</Text>
      <AnswerLine
        label="Answer"
        question={question}
        selectedIndexes={question.correctIndexes}
        isCorrect
      />
      {commonestWrongAnswer && (
        <AnswerLine
          label={`${commonestWrongAnswer.studentCount} chose`}
          question={question}
          selectedIndexes={commonestWrongAnswer.selectedIndexes}
          isCorrect={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { width: 72 },
});
