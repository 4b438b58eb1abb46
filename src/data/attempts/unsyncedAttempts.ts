import { createSelector } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';

import type { SubmitAttemptRequest } from '../api';
import { selectLessons } from '../lessons/lessonCatalogSlice';
import { selectStoredLessons } from '../lessons/lessonContentSlice';
import type { RootState } from '../store';
import type { Submission } from '../submissions/submission';
import { createSubmissionsSelector } from '../submissions/submissionSelectors';

/** A finished attempt that is still in the offline queue. It is pending while `failure` is null. */
export type UnsyncedAttempt = SubmitAttemptRequest &
  Pick<Submission, 'title' | 'failure'> & { submissionId: string; lessonId: string | undefined };

/** Oldest first. */
export const selectUnsyncedAttempts = createSelector(
  [createSubmissionsSelector('submitAttempt'), selectStoredLessons, selectLessons],
  (submissions, storedLessons, summaries): UnsyncedAttempt[] => {
    const lessons = [...Object.values(storedLessons), ...(summaries ?? [])];
    return submissions.map(({ id, title, failure, args: { submitAttemptRequest } }) => ({
      ...submitAttemptRequest,
      submissionId: id,
      title,
      failure,
      lessonId: lessons.find((lesson) => lesson?.versionId === submitAttemptRequest.lessonVersionId)
        ?.id,
    }));
  },
);

export function findUnsyncedAttempt(
  attempts: UnsyncedAttempt[],
  lessonId: string,
): UnsyncedAttempt | undefined {
  return findLast(attempts, (attempt) => attempt.lessonId === lessonId);
}

/** Whether the lesson's last finished attempt is waiting to be sent. */
export function selectIsResultPending(state: RootState, lessonId: string): boolean {
  return findUnsyncedAttempt(selectUnsyncedAttempts(state), lessonId)?.failure === null;
}
