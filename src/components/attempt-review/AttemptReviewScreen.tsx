import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  describeResult,
  describeUnsyncedResult,
} from '@/src/components/shared/attempts/describeResult';
import { ResultCard } from '@/src/components/shared/attempts/ResultCard';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  navigateBack,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { useGetAttemptQuery } from '@/src/data/api';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { getErrorMessage } from '@/src/data/errorMessages';
import { selectStoredLesson } from '@/src/data/lessons/lessonContentSlice';
import { toRequestError } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatDateTime } from '@/src/services/formatText';

import { AnswerList } from './AnswerList';

/** One of the user's own attempts, from the server or, until it syncs, from the offline queue. */
export function AttemptReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOnline = useIsOnline();
  const unsynced = useAppSelector(selectUnsyncedAttempts).find((attempt) => attempt.id === id);
  const stored = useAppSelector((state) => selectStoredLesson(state, unsynced?.lessonId ?? ''));
  const { data, error, isFetching, refetch } = useGetAttemptQuery(
    { attemptId: id },
    { skip: unsynced !== undefined },
  );

  if (unsynced) {
    return (
      <StackScreen title={unsynced.title}>
        <ResultCard
          caption={formatDateTime(unsynced.submittedAt)}
          outcome={describeUnsyncedResult(unsynced, isOnline)}
        />
        {stored?.versionId === unsynced.lessonVersionId && (
          <AnswerList lesson={stored} answers={unsynced.answers} />
        )}
      </StackScreen>
    );
  }

  if (!data) {
    return (
      <StackScreen title="Your result">
        {!error || isFetching ? (
          <SkeletonRows />
        ) : toRequestError(error).status === 404 ? (
          <EmptyState
            icon="text-box-search-outline"
            title="Result not found"
            message="It may belong to another account."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        ) : (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        )}
      </StackScreen>
    );
  }

  const { attempt, lesson, answers } = data;
  const isOpen = attempt.status === 'in_progress';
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
        lesson && (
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
