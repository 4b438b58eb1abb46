import { isAfter } from 'date-fns/isAfter';
import { type ReactElement, useEffect } from 'react';

import { Countdown } from '@/src/components/shared/attempts/Countdown';
import { EndTime } from '@/src/components/shared/attempts/EndTime';
import { useAssessment } from '@/src/components/shared/attempts/useAssessment';
import { returnToLearn } from '@/src/components/shared/lesson/navigation';
import { StepSkeleton } from '@/src/components/shared/lesson/StepSkeleton';
import { selectLatestResult, selectOpenAttemptById } from '@/src/data/attempts/attemptsSlice';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';

import { PlayerError } from '../PlayerError';
import { AssessmentSteps } from './AssessmentSteps';

type Props = { attemptId: string; title: string };

/** Runs an attempt, and returns to Learn however it ends: by the learner, the timer or the server. */
export function AssessmentAttempt({ attemptId, title }: Props): ReactElement {
  const { detail, countdownDeadlineMs, isServerUnreachable, error, refetch } =
    useAssessment(attemptId);
  const attempt = useAppSelector((state) => selectOpenAttemptById(state, attemptId));
  const hasResult = useAppSelector(selectLatestResult)?.id === attemptId;
  const hasEnded = attempt === undefined && (detail !== undefined || hasResult);
  const now = useNow();

  useEffect(() => {
    if (hasEnded) returnToLearn();
  }, [hasEnded]);

  if (attempt?.assessment) {
    const { blocks, endsAt } = attempt.assessment;
    if (detail || (isServerUnreachable && isAfter(endsAt, now))) {
      const timer =
        countdownDeadlineMs === undefined ? (
          <EndTime endsAt={endsAt} />
        ) : (
          <Countdown deadlineMs={countdownDeadlineMs} />
        );
      return <AssessmentSteps attempt={attempt} blocks={blocks} timer={timer} />;
    }
  }
  if (hasEnded || !error) return <StepSkeleton title={title} />;
  return (
    <PlayerError
      title={title}
      error={error}
      onRetry={refetch}
      offlineMessage="Your answers are saved. Go online to continue."
    />
  );
}
