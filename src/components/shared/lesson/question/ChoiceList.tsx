import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui';
import type { AssessmentQuestion } from '@/src/data/api';
import { spacing } from '@/src/theme';

import { type ChoiceGrade, ChoiceRow } from './ChoiceRow';

type Props = {
  question: AssessmentQuestion;
  selectedIndexes: number[];
  /** The answer key. Passing it grades and locks the choices. */
  correctIndexes?: number[];
  onChange?: (selectedIndexes: number[]) => void;
};

function getGrade(isSelected: boolean, isInKey: boolean): ChoiceGrade {
  if (isSelected) return isInKey ? 'correct' : 'incorrect';
  return isInKey ? 'missed' : 'unselected';
}

export function ChoiceList({
  question,
  selectedIndexes,
  correctIndexes,
  onChange,
}: Props): ReactElement {
  const allowsMultiple = question.type === 'multiple_choice';
  const inputRole = allowsMultiple ? 'group' : 'radiogroup';
  return (
    <>
      {allowsMultiple && (
        <Text variant="label" tone="secondary">
          Choose all that apply
        </Text>
      )}
      <View role={correctIndexes ? 'list' : inputRole} aria-label="Choices" style={styles.list}>
        {question.choices.map((choice, index) => {
          const isSelected = selectedIndexes.includes(index);
          return (
            <ChoiceRow
              key={index}
              label={choice}
              isSelected={isSelected}
              allowsMultiple={allowsMultiple}
              grade={correctIndexes && getGrade(isSelected, correctIndexes.includes(index))}
              onPress={() =>
                onChange?.(allowsMultiple ? sortBy(xor(selectedIndexes, [index])) : [index])
              }
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
