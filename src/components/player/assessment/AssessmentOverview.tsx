import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/src/components/shared/lesson/StepHeading';
import { type StepFrame, StepScreen } from '@/src/components/shared/lesson/StepScreen';
import { Button, Icon, Text, Touchable } from '@/src/components/ui';
import type { Answer, AssessmentBlock } from '@/src/data/api';
import { findSelection } from '@/src/data/attempts/answers';
import { formatCount } from '@/src/services/formatText';
import { radii, spacing, useIsWideLayout, useTheme } from '@/src/theme';

type Props = {
  frame: StepFrame;
  blocks: AssessmentBlock[];
  answers: Answer[];
  onSelect: (stepIndex: number) => void;
  onSubmit: () => void;
};

const COLUMN_COUNTS = { phone: 5, wide: 10 };

export function AssessmentOverview({
  frame,
  blocks,
  answers,
  onSelect,
  onSubmit,
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const columnCount = useIsWideLayout() ? COLUMN_COUNTS.wide : COLUMN_COUNTS.phone;
  const questions = blocks.flatMap(({ id, question }, stepIndex) =>
    question ? { stepIndex, isAnswered: Boolean(findSelection(answers, id)?.length) } : [],
  );
  const unansweredCount = questions.filter(({ isAnswered }) => !isAnswered).length;
  const unansweredIndex = questions.findIndex(({ isAnswered }) => !isAnswered);
  // With questions left, a second tap on the footer's button must not end the attempt.
  const action =
    unansweredCount === 0
      ? { label: 'Hand in', onPress: onSubmit }
      : {
          label: `Answer question ${unansweredIndex + 1}`,
          onPress: () => onSelect(questions[unansweredIndex].stepIndex),
        };
  const answeredStyle = { backgroundColor: families.brand.tint, borderColor: families.brand.tint };
  const unansweredStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
  };

  return (
    <StepScreen frame={frame} action={action}>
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
          <View key={stepIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Touchable
              aria-label={`Question ${index + 1}, ${isAnswered ? 'answered' : 'unanswered'}`}
              onPress={() => onSelect(stepIndex)}
              style={[styles.tile, isAnswered ? answeredStyle : unansweredStyle]}
            >
              <Text variant="bodyStrong" tone={isAnswered ? 'brand' : 'primary'} tabular>
                {index + 1}
              </Text>
              <Icon
                name={isAnswered ? 'check' : 'minus'}
                size={16}
                tone={isAnswered ? 'brand' : 'secondary'}
              />
            </Touchable>
          </View>
        ))}
      </View>
      {unansweredCount > 0 && (
        <Button
          label="Hand in anyway"
          variant="secondary"
          family="warning"
          onPress={onSubmit}
          style={styles.submit}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  submit: { marginTop: spacing.sm },
  cell: { padding: spacing.xs },
  tile: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
