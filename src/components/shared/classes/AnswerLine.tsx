import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import type { Question } from '@/src/data/api';
import { spacing } from '@/src/theme';

type Props = { label: string; question: Question; selectedIndexes: number[]; isCorrect: boolean };

export function AnswerLine({ label, question, selectedIndexes, isCorrect }: Props): ReactElement {
  const tone = isCorrect ? 'success' : 'error';
  const choices = question.choices.filter((_, index) => selectedIndexes.includes(index));
  return (
    <View style={styles.line}>
      <Icon
        name={isCorrect ? 'check-circle' : 'close-circle'}
        size={18}
        tone={tone}
        label={isCorrect ? 'Right' : 'Wrong'}
      />
      <Text variant="caption" tone="secondary" style={styles.text}>
        {label}: <Text variant="captionStrong">{choices.join('; ') || 'None'}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
