import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/src/components/lesson/StepHeading';
import { Icon, Text, Touchable } from '@/src/components/ui';
import type { Answer, AssessmentBlock } from '@/src/data/api';
import { findSelection } from '@/src/data/attempts/answers';
import { formatCount } from '@/src/services/formatText';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = {
  blocks: AssessmentBlock[];
  answers: Answer[];
  onSelect: (stepIndex: number) => void;
};

const COLUMN_COUNT = 5;

export function AssessmentOverview({ blocks, answers, onSelect }: Props): ReactElement {
  const { colors, families } = useTheme();
  const questions = blocks.flatMap(({ id, question }, stepIndex) =>
    question ? { stepIndex, isAnswered: Boolean(findSelection(answers, id)?.length) } : [],
  );
  const unansweredCount = questions.filter(({ isAnswered }) => !isAnswered).length;
  const answeredStyle = { backgroundColor: families.brand.tint, borderColor: families.brand.tint };
  const unansweredStyle = {
    backgroundColor: colors.surface,
    borderColor: families.warning.foreground,
  };

  return (
    <>
      <StepHeading>
        {unansweredCount === 0
          ? 'You’ve answered every question'
          : `${formatCount(unansweredCount, 'question')} unanswered`}
      </StepHeading>
      <Text tone="secondary">
        {unansweredCount > 0 && 'An unanswered question counts as wrong. '}
        Tap a number to go back to it. You can’t change anything after you hand in.
      </Text>
      <View style={styles.grid}>
        {questions.map(({ stepIndex, isAnswered }, index) => (
          <View key={stepIndex} style={styles.cell}>
            <Touchable
              aria-label={`Question ${index + 1}, ${isAnswered ? 'answered' : 'unanswered'}`}
              onPress={() => onSelect(stepIndex)}
              style={[styles.tile, isAnswered ? answeredStyle : unansweredStyle]}
            >
              <Text variant="bodyStrong" tone={isAnswered ? 'brand' : 'warning'} tabular>
                {index + 1}
              </Text>
              <Icon
                name={isAnswered ? 'check' : 'minus'}
                size={16}
                tone={isAnswered ? 'brand' : 'warning'}
              />
            </Touchable>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  tile: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
});
