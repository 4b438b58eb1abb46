import { useEffect } from 'react';

import { showToast } from '@/src/components/ui';
import { type TimedAttempt, useGetAssessmentQuery } from '@/src/data/attempts/assessmentApi';
import { finishAttempt } from '@/src/data/attempts/attemptActions';
import { isServerFailure } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch } from '@/src/hooks/useStore';

type Assessment = {
  detail: TimedAttempt | undefined;
  isServerUnreachable: boolean;
  error: unknown;
  refetch: () => void;
};

/** Picks up extra time or a new due date that the educator sets during the attempt. */
const RESYNC_INTERVAL_MS = 60_000;

/**
 * Returns an assessment's attempt, and submits it at its deadline. The monotonic clock stops while
 * a phone sleeps, so the query's refetch on return to the foreground is what corrects the deadline.
 */
export function useAssessment(attemptId: string): Assessment {
  const dispatch = useAppDispatch();
  const { currentData, error, isFetching, refetch } = useGetAssessmentQuery(attemptId, {
    pollingInterval: RESYNC_INTERVAL_MS,
  });
  const isOnline = useIsOnline();
  const deadlineMs = currentData?.deadlineMs;

  useEffect(() => {
    if (deadlineMs === undefined) return;
    const timer = setTimeout(() => {
      if (dispatch(finishAttempt(attemptId))) showToast('Time’s up. Your answers were handed in.');
    }, deadlineMs - performance.now());
    return () => clearTimeout(timer);
  }, [dispatch, attemptId, deadlineMs]);

  return {
    detail: currentData,
    isServerUnreachable: !isOnline || (error !== undefined && isServerFailure(error)),
    error: isFetching ? undefined : error,
    refetch,
  };
}
