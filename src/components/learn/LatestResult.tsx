import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeResult,
  describeUnsyncedResult,
} from '@/src/components/shared/attempts/describeResult';
import { ResultCard } from '@/src/components/shared/attempts/ResultCard';
import { openAttemptReview, openLesson } from '@/src/components/shared/lesson/navigation';
import { Button } from '@/src/components/ui';
import { resultDismissed } from '@/src/data/attempts/attemptsSlice';
import type { AttemptResult } from '@/src/data/attempts/openAttempt';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { findLessonAssignment } from '@/src/data/lessons/assignments';
import { selectLessons } from '@/src/data/lessons/lessonCatalogSlice';
import { submissionRetried } from '@/src/data/submissions/submissionsSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { spacing } from '@/src/theme';

type Props = { result: AttemptResult };

type Action = { label: string; onPress: () => void };

/** The score summary of the attempt that ended last. */
export function LatestResult({ result }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { id, lessonId, lessonType, score, passMark } = result;
  const lesson = useAppSelector(selectLessons)?.find((summary) => summary.id === lessonId);
  const assignment = findLessonAssignment(useOpenAssignments(), lessonId);
  const queued = useAppSelector(selectUnsyncedAttempts).find((attempt) => attempt.id === id);
  const isUnsynced = result.status === 'in_progress';
  // The user discarded the failed submission.
  if (isUnsynced && !queued) return null;

  const unsynced = isUnsynced ? queued : undefined;
  const actions: Action[] = [];
  if (lessonType !== 'assessment' && lesson?.questionCount !== 0) {
    const onPress = (): void => openAttemptReview(id);
    actions.push({ label: 'Review answers', onPress });
  }
  if (unsynced?.failure) {
    actions.push({
      label: 'Retry',
      onPress: () => dispatch(submissionRetried(unsynced.submissionId)),
    });
  }
  const hasFailed = lessonType !== 'lesson' && score !== null && score < passMark;
  if (hasFailed && assignment?.attemptsLeft !== 0) {
    actions.push({ label: 'Try again', onPress: () => openLesson(lessonId) });
  }

  return (
    <ResultCard
      caption={result.lessonTitle}
      outcome={unsynced ? describeUnsyncedResult(unsynced, isOnline) : describeResult(result)}
      onDismiss={() => dispatch(resultDismissed())}
    >
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              compact
              style={styles.action}
            />
          ))}
        </View>
      )}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '40%' },
});
