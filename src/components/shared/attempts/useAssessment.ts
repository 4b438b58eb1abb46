import random from 'lodash/random';
import { useEffect } from 'react';

import { showToast } from '@/src/components/ui';
import { type TimedAttempt, useGetAssessmentQuery } from '@/src/data/attempts/assessmentApi';
import { finishAttempt } from '@/src/data/attempts/attemptActions';
import { selectForegroundCount } from '@/src/data/connectivitySlice';
import { isServerFailure } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

type Assessment = {
  detail: TimedAttempt | undefined;
  /** Undefined from a return to the foreground until the next response, when it can be too late. */
  countdownDeadlineMs: number | undefined;
  isServerUnreachable: boolean;
  error: unknown;
  refetch: () => void;
};

/** Picks up extra time or a new due date that the educator sets during the attempt. */
const RESYNC_INTERVAL_MS = 60_000;
/** The last refetch precedes the deadline by a random time, which spreads a class's requests. */
const MIN_FINAL_RESYNC_LEAD_MS = 3000;
const MAX_FINAL_RESYNC_LEAD_MS = 8000;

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
  const foregroundCount = useAppSelector(selectForegroundCount);
  const deadlineMs = currentData?.deadlineMs;
  const isDeadlineStale =
    currentData !== undefined && currentData.foregroundCount !== foregroundCount;

  // The refetch on return to the foreground is skipped while an earlier request is pending.
  useEffect(() => {
    if (isDeadlineStale && !isFetching && !error) void refetch();
  }, [isDeadlineStale, isFetching, error, refetch]);

  useEffect(() => {
    if (deadlineMs === undefined) return;
    const remainingMs = deadlineMs - performance.now();
    if (remainingMs <= MAX_FINAL_RESYNC_LEAD_MS) return;
    const leadMs = random(MIN_FINAL_RESYNC_LEAD_MS, MAX_FINAL_RESYNC_LEAD_MS);
    const timer = setTimeout(refetch, remainingMs - leadMs);
    return () => clearTimeout(timer);
  }, [deadlineMs, refetch]);

  useEffect(() => {
    if (deadlineMs === undefined) return;
    const timer = setTimeout(() => {
      if (dispatch(finishAttempt(attemptId))) showToast('Time’s up. Your answers were handed in.');
    }, deadlineMs - performance.now());
    return () => clearTimeout(timer);
  }, [dispatch, attemptId, deadlineMs]);

  return {
    detail: currentData,
    countdownDeadlineMs: isDeadlineStale ? undefined : deadlineMs,
    isServerUnreachable: !isOnline || (error !== undefined && isServerFailure(error)),
    error: isFetching ? undefined : error,
    refetch,
  };
}
