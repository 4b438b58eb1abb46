import type { ReactElement } from 'react';

import { listLessonUrls } from '@/src/components/shared/lesson/lessonMedia';
import { LessonSteps } from '@/src/components/shared/lesson/LessonSteps';
import { returnToLearn } from '@/src/components/shared/lesson/navigation';
import { useMediaCatalog } from '@/src/components/shared/lesson/useMediaCatalog';
import { navigateBack } from '@/src/components/ui';
import type { Lesson } from '@/src/data/api';
import { finishAttempt, recordAnswer } from '@/src/data/attempts/attemptActions';
import { stepChanged } from '@/src/data/attempts/attemptsSlice';
import type { OpenAttempt } from '@/src/data/attempts/openAttempt';
import { usePrefetchedMedia } from '@/src/hooks/usePrefetchedMedia';
import { useAppDispatch } from '@/src/hooks/useStore';

type Props = { lesson: Lesson; attempt: OpenAttempt };

/** Plays an open attempt, saves each step and answer, and downloads the media ahead of the learner. */
export function AttemptSteps({ lesson, attempt }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const catalog = useMediaCatalog();
  const { id: attemptId, stepIndex, answers } = attempt;
  usePrefetchedMedia(catalog ? listLessonUrls(lesson, catalog, stepIndex) : []);

  function finishLesson(): void {
    if (dispatch(finishAttempt(attemptId))) returnToLearn();
  }

  // Closing after the last answer hands the work in, so that it cannot expire unnoticed.
  const isLastBlockAnswered = answers.some(({ blockId }) => blockId === lesson.blocks.at(-1)?.id);

  return (
    <LessonSteps
      lesson={lesson}
      stepIndex={stepIndex}
      answers={answers}
      onStepChange={(index) => dispatch(stepChanged({ attemptId, stepIndex: index }))}
      onAnswer={(blockId, indexes) => dispatch(recordAnswer(attemptId, blockId, indexes))}
      onFinish={finishLesson}
      onClose={isLastBlockAnswered ? finishLesson : navigateBack}
    />
  );
}
