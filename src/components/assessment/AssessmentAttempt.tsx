import { type ReactElement, useEffect } from 'react';

import { returnToLearn } from '@/src/components/player/navigation';
import { PlayerError } from '@/src/components/player/PlayerError';
import { PlayerSkeleton } from '@/src/components/player/PlayerSkeleton';
import { selectOpenAttemptById } from '@/src/data/attempts/attemptsSlice';
import { useAppSelector } from '@/src/hooks/useStore';

import { AssessmentSteps } from './AssessmentSteps';
import { useAssessment } from './useAssessment';

type Props = { attemptId: string; title: string };

/** Runs an attempt, and returns to Learn however it ends: by the learner, the timer or the server. */
export function AssessmentAttempt({ attemptId, title }: Props): ReactElement {
  const { detail, error, refetch } = useAssessment(attemptId);
  const attempt = useAppSelector((state) => selectOpenAttemptById(state, attemptId));
  const hasEnded = detail !== undefined && attempt === undefined;

  useEffect(() => {
    if (hasEnded) returnToLearn();
  }, [hasEnded]);

  if (detail && attempt) return <AssessmentSteps detail={detail} attempt={attempt} />;
  if (detail || !error) return <PlayerSkeleton title={title} />;
  return (
    <PlayerError
      title={title}
      error={error}
      onRetry={refetch}
      offlineMessage="Your answers are saved, and the timer is still running. Go online to continue."
    />
  );
}
