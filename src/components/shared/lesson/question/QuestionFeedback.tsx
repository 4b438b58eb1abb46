import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, RichText, SectionLabel, Text } from '@/src/components/ui';
import type { ClipReference, Question } from '@/src/data/api';
import { isCorrect } from '@/src/data/attempts/answers';
import { getClip } from '@/src/data/sounds/clip';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import { ClipComparison, type ComparedClip } from './ClipComparison';

type Props = { question: Question; selectedIndexes: number[] };

export function getVerdict(question: Question, selectedIndexes: number[]): string {
  if (selectedIndexes.length === 0) return 'Not answered';
  return isCorrect(question, selectedIndexes) ? 'Correct' : 'Not quite';
}

export function QuestionFeedback({ question, selectedIndexes }: Props): ReactElement {
  const { soundsById } = useSoundCatalog();
  const { clip, choiceSoundIds, correctIndexes, explanation } = question;
  const isAnswerCorrect = isCorrect(question, selectedIndexes);
  const tone = isAnswerCorrect ? 'success' : 'error';

  function findClip(reference: ClipReference): ComparedClip | undefined {
    const sound = soundsById[reference.soundId];
    return sound && { clip: getClip(sound, reference), category: sound.category };
  }

  const correct = findClip(clip ?? { soundId: choiceSoundIds[correctIndexes[0]] });
  // The chosen sound plays at its own best site: at the question's site it may be inaudible.
  const chosen = findClip({ soundId: choiceSoundIds[selectedIndexes[0]] });

  return (
    <Card>
      <View style={styles.verdict}>
        <Icon name={isAnswerCorrect ? 'check-circle' : 'close-circle'} tone={tone} />
        <Text variant="heading" tone={tone} role="heading" aria-level={3}>
          {getVerdict(question, selectedIndexes)}
        </Text>
      </View>
      {explanation !== '' && <RichText>{explanation}</RichText>}
      {!isAnswerCorrect && correct && chosen && (
        <>
          <SectionLabel>Hear the difference</SectionLabel>
          <ClipComparison correct={correct} chosen={chosen} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
