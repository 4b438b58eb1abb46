import { isAfter } from 'date-fns/isAfter';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { api, type Attempt, type LessonSummary } from '@/src/data/api';
import { attemptDiscarded, selectOpenAttempts } from '@/src/data/attempts/attemptsSlice';
import type { OpenAttempt } from '@/src/data/attempts/openAttempt';
import { getServerTime } from '@/src/data/serverClockSlice';
import { useAppStore } from '@/src/hooks/useStore';

/** Excludes assessments, which `useAssessment` ends. */
function isMissingFromList(attempt: OpenAttempt, lessons: LessonSummary[]): boolean {
  if (!attempt.isOnServer || attempt.lessonType === 'assessment') return false;
  return lessons.some(
    ({ id, openAttemptId }) => id === attempt.lessonId && openAttemptId !== attempt.id,
  );
}

/** An expired attempt's submission still counts if its `dueAt` has been extended past `now`. */
function canSubmit({ status, dueAt }: Attempt, now: Date): boolean {
  if (status === 'expired') return dueAt !== null && isAfter(dueAt, now);
  return status === 'in_progress';
}

/**
 * Removes the device's open attempts that have ended on the server. It runs only while the screen
 * has focus, when no player is open. `lessons` can be older than an attempt and names only one open
 * attempt per lesson, so the attempt's own response decides.
 */
export function useEndedAttemptRemoval(lessons: LessonSummary[]): void {
  const store = useAppStore();
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function removeIfEnded({ id: attemptId }: OpenAttempt): Promise<void> {
        const { data } = await store.dispatch(
          api.endpoints.getAttempt.initiate(
            { attemptId },
            { subscribe: false, forceRefetch: true },
          ),
        );
        if (isFocused && data && !canSubmit(data.attempt, getServerTime(store.getState()))) {
          store.dispatch(attemptDiscarded(attemptId));
        }
      }
      selectOpenAttempts(store.getState())
        .filter((attempt) => isMissingFromList(attempt, lessons))
        .forEach(removeIfEnded);
      return () => {
        isFocused = false;
      };
    }, [lessons, store]),
  );
}
