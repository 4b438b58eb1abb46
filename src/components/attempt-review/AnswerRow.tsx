import type { ReactElement } from 'react';

import { getVerdict } from '@/src/components/shared/lesson/question/QuestionFeedback';
import { Icon, ListRow, Text } from '@/src/components/ui';
import type { Question } from '@/src/data/api';
import { isCorrect } from '@/src/data/attempts/answers';

type Props = { question: Question; selectedIndexes: number[]; onPress: () => void };

/** Leads with the correct answer, because the prompts of a listening quiz read alike. */
export function AnswerRow({ question, selectedIndexes, onPress }: Props): ReactElement {
  const isAnswerCorrect = isCorrect(question, selectedIndexes);
  const joinChoices = (indexes: number[]): string =>
    indexes.map((index) => question.choices[index]).join('; ');
  const correctAnswer = joinChoices(question.correctIndexes);
  return (
    <ListRow
      title={isAnswerCorrect ? correctAnswer : `Answer: ${correctAnswer}`}
      leading={
        <Icon
          name={isAnswerCorrect ? 'check-circle' : 'close-circle'}
          tone={isAnswerCorrect ? 'success' : 'error'}
          label={getVerdict(question, selectedIndexes)}
        />
      }
      onPress={onPress}
    >
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {question.prompt}
      </Text>
      {!isAnswerCorrect && (
        <Text variant="captionStrong" tone="error">
          {selectedIndexes.length === 0
            ? 'Not answered'
            : `You chose: ${joinChoices(selectedIndexes)}`}
        </Text>
      )}
    </ListRow>
  );
}
