import { type ReactElement, useEffect, useState } from 'react';

import { LessonPreview } from '@/src/components/lesson';
import { navigateBack, showToast } from '@/src/components/ui';
import type { Lesson, LessonSummary } from '@/src/data/api';
import { selectOpenAttempt } from '@/src/data/attempts/attemptsSlice';
import { beginAttempt } from '@/src/data/attempts/beginAttempt';
import { getErrorMessage } from '@/src/data/errorMessages';
import { selectStoredLesson } from '@/src/data/lessons/lessonContentSlice';
import { loadLesson } from '@/src/data/lessons/loadLesson';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { AttemptSteps } from './AttemptSteps';
import { PlayerError } from './PlayerError';
import { PlayerSkeleton } from './PlayerSkeleton';

type Props = { summary: LessonSummary };

type Start = { status: 'pending' | 'done' } | { status: 'failed'; error: unknown };

/** Starts or resumes a lesson, quiz or case. */
export function LessonPlayer({ summary: { id, title, type } }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const lesson = useAppSelector((state) => selectStoredLesson(state, id));
  const attempt = useAppSelector((state) => selectOpenAttempt(state, id));
  const [start, setStart] = useState<Start>({ status: 'pending' });
  const [rereadLesson, setRereadLesson] = useState<Lesson>();

  useEffect(() => {
    if (start.status !== 'pending') return;
    dispatch(beginAttempt(id)).then(
      () => setStart({ status: 'done' }),
      (error) => setStart({ status: 'failed', error }),
    );
  }, [dispatch, id, start.status]);

  function reread(): void {
    if (lesson) return setRereadLesson(lesson);
    dispatch(loadLesson(id)).then(setRereadLesson, (error) =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  if (rereadLesson) {
    const message = 'You’ve handed this in, so your answers aren’t saved.';
    return <LessonPreview content={rereadLesson} message={message} onClose={navigateBack} />;
  }
  if (start.status === 'failed') {
    return (
      <PlayerError
        title={title}
        error={start.error}
        onRetry={() => setStart({ status: 'pending' })}
        onReread={type === 'lesson' ? reread : undefined}
      />
    );
  }
  if (start.status === 'pending' || !lesson || !attempt) return <PlayerSkeleton title={title} />;
  return <AttemptSteps lesson={lesson} attempt={attempt} />;
}
