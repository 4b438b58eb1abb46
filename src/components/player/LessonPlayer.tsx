import { type ReactElement, useEffect, useState } from 'react';

import { LessonPreview } from '@/src/components/shared/lesson/LessonPreview';
import { StepSkeleton } from '@/src/components/shared/lesson/StepSkeleton';
import { navigateBack, showToast } from '@/src/components/ui';
import type { Lesson, LessonSummary } from '@/src/data/api';
import { selectOpenAttempt } from '@/src/data/attempts/attemptsSlice';
import { beginAttempt } from '@/src/data/attempts/beginAttempt';
import { getErrorMessage } from '@/src/data/errorMessages';
import { selectStoredLesson } from '@/src/data/lessons/lessonContentSlice';
import { loadLesson } from '@/src/data/lessons/loadLesson';
import { hasErrorCode } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { AttemptSteps } from './AttemptSteps';
import { NoAttemptsLeft } from './NoAttemptsLeft';
import { PlayerError } from './PlayerError';

type Props = { summary: LessonSummary };

type StartState = { status: 'pending' | 'done' } | { status: 'failed'; error: unknown };

/** Starts or resumes a lesson, quiz or case. */
export function LessonPlayer({ summary }: Props): ReactElement {
  const { id, title, type } = summary;
  const dispatch = useAppDispatch();
  const lesson = useAppSelector((state) => selectStoredLesson(state, id));
  const attempt = useAppSelector((state) => selectOpenAttempt(state, id));
  const [startState, setStartState] = useState<StartState>({ status: 'pending' });
  const [readOnlyLesson, setReadOnlyLesson] = useState<Lesson>();

  // Unlike a query, a start is not repeated on reconnection by the API client.
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && startState.status === 'failed') setStartState({ status: 'pending' });
  }

  useEffect(() => {
    if (startState.status !== 'pending') return;
    dispatch(beginAttempt(id)).then(
      () => setStartState({ status: 'done' }),
      (error) => setStartState({ status: 'failed', error }),
    );
  }, [dispatch, id, startState.status]);

  function openReadOnlyLesson(): void {
    if (lesson) return setReadOnlyLesson(lesson);
    dispatch(loadLesson(id)).then(setReadOnlyLesson, (error) =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  if (readOnlyLesson) {
    const message = 'You’ve handed this in, so your answers aren’t saved.';
    return <LessonPreview content={readOnlyLesson} message={message} onClose={navigateBack} />;
  }
  if (startState.status === 'failed' && hasErrorCode(startState.error, 'attempts_exhausted')) {
    return (
      <NoAttemptsLeft
        summary={summary}
        onOpenReadOnly={type === 'lesson' ? openReadOnlyLesson : undefined}
      />
    );
  }
  if (startState.status === 'failed') {
    return (
      <PlayerError
        title={title}
        error={startState.error}
        onRetry={() => setStartState({ status: 'pending' })}
      />
    );
  }
  if (startState.status === 'pending' || !lesson || !attempt) return <StepSkeleton title={title} />;
  return <AttemptSteps lesson={lesson} attempt={attempt} />;
}
