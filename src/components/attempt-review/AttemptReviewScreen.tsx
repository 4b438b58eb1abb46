import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { describeResult } from '@/src/components/shared/attempts/describeResult';
import { ResultCard } from '@/src/components/shared/attempts/ResultCard';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import { LoadFailure } from '@/src/components/shared/LoadFailure';
import {
  Banner,
  Button,
  EmptyState,
  navigateBack,
  Skeleton,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { useGetAttemptQuery, useListMyAssignmentsQuery } from '@/src/data/api';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { findLessonAssignment } from '@/src/data/lessons/assignments';
import { toRequestError } from '@/src/data/requestError';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatDateTime } from '@/src/services/formatText';
import { radii } from '@/src/theme';

import { AnswerList } from './AnswerList';
import { UnsyncedAttemptReview } from './UnsyncedAttemptReview';

const RESULT_CARD_HEIGHT = 120;

/** One of the user's own attempts, from the server or, until it syncs, from the offline queue. */
export function AttemptReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Refreshes the stored assignments, which decide whether another attempt is offered.
  useListMyAssignmentsQuery();
  const assignments = useOpenAssignments();
  const unsynced = useAppSelector(selectUnsyncedAttempts).find((attempt) => attempt.id === id);
  const { data, error, isFetching, refetch } = useGetAttemptQuery(
    { attemptId: id },
    { skip: unsynced !== undefined },
  );

  if (unsynced) return <UnsyncedAttemptReview attempt={unsynced} />;

  if (!data) {
    return (
      <StackScreen title="Your result">
        {!error || isFetching ? (
          <>
            <Skeleton height={RESULT_CARD_HEIGHT} radius={radii.card} />
            <SkeletonRows />
          </>
        ) : toRequestError(error).status === 404 ? (
          <EmptyState
            icon="text-box-search-outline"
            title="Result not found"
            message="It may belong to another account."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        ) : (
          <LoadFailure error={error} onRetry={refetch} />
        )}
      </StackScreen>
    );
  }

  const { attempt, lesson, answers } = data;
  const isOpen = attempt.status === 'in_progress';
  const canStart = findLessonAssignment(assignments, attempt.lessonId)?.attemptsLeft !== 0;

  function renderAnswers(): ReactElement | null {
    if (isOpen) return null;
    if (attempt.lessonType === 'assessment') {
      return (
        <Banner
          icon="eye-off-outline"
          family="neutral"
          message="An assessment gives a score only. Its answers stay hidden."
        />
      );
    }
    if (!lesson) {
      return (
        <Banner
          icon="lock-outline"
          family="neutral"
          message="You no longer have access to these questions. Your result stays."
        />
      );
    }
    return <AnswerList lesson={lesson} answers={answers} />;
  }

  return (
    <StackScreen
      title={attempt.lessonTitle}
      footer={
        lesson &&
        canStart && (
          <Button
            label={isOpen ? 'Continue' : 'Start again'}
            variant={isOpen ? 'primary' : 'secondary'}
            onPress={() => openLesson(attempt.lessonId)}
          />
        )
      }
    >
      <ResultCard
        caption={formatDateTime(attempt.submittedAt ?? attempt.startedAt)}
        outcome={describeResult(attempt)}
      />
      {renderAnswers()}
    </StackScreen>
  );
}
