import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, StackScreen, Text } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { startAssessment } from '@/src/data/attempts/assessmentApi';
import { getErrorMessage } from '@/src/data/errorMessages';
import { findLessonAssignment } from '@/src/data/lessons/assignments';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';
import { useAppDispatch } from '@/src/hooks/useStore';
import { formatCount, formatDateTime, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { NoAttemptsLeft } from '../NoAttemptsLeft';
import { AssessmentRules } from './AssessmentRules';

type Props = {
  summary: LessonSummary;
  isResultPending: boolean;
  onStart: (attemptId: string) => void;
};

export function AssessmentIntro({ summary, isResultPending, onStart }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const now = useNow();
  const assignment = findLessonAssignment(useOpenAssignments(), summary.id);
  const [isStarting, setIsStarting] = useState(false);
  const [error, setError] = useState<unknown>();
  const timeLimitMin = assignment?.timeLimitMin ?? summary.timeLimitMin ?? 0;
  const figures = [
    { value: summary.questionCount, name: summary.questionCount === 1 ? 'Question' : 'Questions' },
    { value: timeLimitMin, name: timeLimitMin === 1 ? 'Minute' : 'Minutes' },
    { value: summary.passMark, name: 'Pass mark' },
  ];

  function findBlockingReason(): string | undefined {
    if (isResultPending) return 'Your last attempt is still syncing.';
    return isOnline ? undefined : 'Go online to start.';
  }

  function startAttempt(): void {
    setIsStarting(true);
    setError(undefined);
    dispatch(startAssessment(summary.id))
      .then(onStart, setError)
      .finally(() => setIsStarting(false));
  }

  if (assignment?.attemptsLeft === 0) return <NoAttemptsLeft summary={summary} />;

  const blockingReason = findBlockingReason();
  return (
    <StackScreen
      title="Assessment"
      modal
      footer={
        <>
          {error !== undefined && <Banner family="error" message={getErrorMessage(error)} />}
          {blockingReason && (
            <Text variant="caption" tone="secondary" align="center">
              {blockingReason}
            </Text>
          )}
          <Button
            label="Start assessment"
            loading={isStarting}
            disabled={blockingReason !== undefined}
            onPress={startAttempt}
          />
        </>
      }
    >
      <Card family={summary.category ?? 'brand'} solid>
        <Text variant="heading" tone="onSolid" role="heading" aria-level={2}>
          {summary.title}
        </Text>
        {summary.summary !== '' && <Text tone="onSolidSecondary">{summary.summary}</Text>}
        <View style={styles.figures}>
          {figures.map(({ value, name }) => (
            <View key={name} accessible style={styles.figure}>
              <Text variant="title" tone="onSolid" tabular>
                {value}
              </Text>
              <Text variant="caption" tone="onSolidSecondary">
                {name}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {assignment && (
        <Banner
          icon="calendar-clock-outline"
          title={joinDetails([
            assignment.className,
            `${formatCount(assignment.attemptsLeft, 'attempt')} left`,
          ])}
          message={`Due ${formatDateTime(assignment.dueAt)}. Your best score counts.`}
        />
      )}
      {assignment && isBefore(assignment.dueAt, addMinutes(now, timeLimitMin)) && (
        <Banner
          family="warning"
          message="The timer ends at the due time, so you won’t get the full time."
        />
      )}
      <AssessmentRules />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  figure: { flexGrow: 1 },
});
