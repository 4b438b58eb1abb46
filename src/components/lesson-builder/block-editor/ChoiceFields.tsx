import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
  Touchable,
} from '@/src/components/ui';
import { InputBox } from '@/src/components/ui/InputBox';
import type { Question } from '@/src/data/api';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';
import { type IconName, MIN_TOUCH_SIZE, spacing, useTheme } from '@/src/theme';

import {
  addChoice,
  hasSoundChoices,
  removeChoice,
  setChoiceText,
  toggleCorrectChoice,
} from './questionEdits';
import { SoundPickerRow } from './SoundPickerRow';

type Props = { question: Question; onChange: (question: Question) => void };

export function ChoiceFields({ question, onChange }: Props): ReactElement {
  const isFull = question.choices.length >= LESSON_LIMITS.choiceCount;
  return (
    <>
      <View>
        <SectionLabel>Choices</SectionLabel>
        <Text variant="caption" tone="secondary">
          {question.type === 'multiple_choice'
            ? 'Mark every correct answer.'
            : 'Mark the correct answer.'}
        </Text>
      </View>
      <RowGroup>
        {question.choices.map((_, index) => (
          <ChoiceField key={index} index={index} question={question} onChange={onChange} />
        ))}
        {!isFull && hasSoundChoices(question) && (
          <SoundPickerRow
            icon="plus"
            title="Add a choice"
            excludedIds={question.choiceSoundIds}
            onSelect={(sound) => onChange(addChoice(question, sound))}
          />
        )}
        {!isFull && !hasSoundChoices(question) && (
          <ListRow
            icon="plus"
            title="Add a choice"
            hidesChevron
            onPress={() => onChange(addChoice(question))}
          />
        )}
      </RowGroup>
    </>
  );
}

function getMarkIcon(allowsSeveral: boolean, isCorrect: boolean): IconName {
  if (allowsSeveral) return isCorrect ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isCorrect ? 'check-circle' : 'circle-outline';
}

function ChoiceField({ index, question, onChange }: Props & { index: number }): ReactElement {
  const { colors, families } = useTheme();
  const name = `Choice ${index + 1}`;
  const allowsSeveral = question.type === 'multiple_choice';
  const isCorrect = question.correctIndexes.includes(index);
  return (
    <View style={styles.row}>
      <Touchable
        role={allowsSeveral ? 'checkbox' : 'radio'}
        aria-checked={isCorrect}
        aria-label={`${name} is correct`}
        onPress={() => onChange(toggleCorrectChoice(question, index))}
        style={styles.mark}
      >
        <Icon
          name={getMarkIcon(allowsSeveral, isCorrect)}
          tone={isCorrect ? 'success' : 'secondary'}
        />
      </Touchable>
      <View style={styles.text}>
        {hasSoundChoices(question) ? (
          <Text variant={isCorrect ? 'bodyStrong' : 'body'}>{question.choices[index]}</Text>
        ) : (
          <InputBox
            aria-label={name}
            placeholder={name}
            borderColor={isCorrect ? families.success.foreground : colors.controlBorder}
            value={question.choices[index]}
            maxLength={LESSON_LIMITS.choice}
            onChangeText={(text) => onChange(setChoiceText(question, index, text))}
          />
        )}
      </View>
      <IconButton
        icon="close"
        tone="secondary"
        label={`Remove ${name.toLowerCase()}`}
        onPress={() => onChange(removeChoice(question, index))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  mark: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
