import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Button, Card, Text } from '@/src/components/ui';
import { type AttemptReview, useAcceptAttemptMutation } from '@/src/data/api';
import { spacing } from '@/src/theme';

type Props = { classId: string; review: AttemptReview };

function describeEffect(score: number | null, scoreIfAccepted: number | null): string {
  if (scoreIfAccepted === null) return 'Accepting marks it as done.';
  if (score === null) return `Accepting gives it a score of ${scoreIfAccepted}.`;
  if (score === scoreIfAccepted) return `Accepting keeps the score at ${score}.`;
  return `Accepting ${scoreIfAccepted > score ? 'raises' : 'lowers'} the score from ${score} to ${scoreIfAccepted}.`;
}

export function AcceptWorkCard({
  classId,
  review: { attempt, scoreIfAccepted },
}: Props): ReactElement {
  const canEdit = useCanEditClass(classId);
  const [acceptAttempt] = useAcceptAttemptMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  const effect = describeEffect(attempt.score, scoreIfAccepted);

  const confirmAcceptance = (): void =>
    requestConfirmation({
      title: 'Accept this work?',
      message: `${effect} This can’t be undone.`,
      confirmLabel: 'Accept',
      successMessage: 'Work accepted',
      destructive: false,
      runAction: () => acceptAttempt({ classId, attemptId: attempt.id }).unwrap(),
    });

  return (
    <Card family="warning">
      <Text variant="bodyStrong">
        {attempt.status === 'expired'
          ? 'Not handed in by the due date'
          : 'Some answers arrived too late'}
      </Text>
      <Text>{effect}</Text>
      <Button
        label="Accept work"
        family="warning"
        compact
        disabled={!canEdit}
        onPress={confirmAcceptance}
        style={styles.button}
      />
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
