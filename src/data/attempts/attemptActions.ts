import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { removeCachedMedia } from '../media/mediaCache';
import { selectCachedFiles } from '../media/mediaCacheSlice';
import { getServerTime } from '../serverClockSlice';
import type { AppThunk } from '../store';
import { enqueueSubmission } from '../submissions/enqueueSubmission';
import { createSubmissionsSelector } from '../submissions/submissionSelectors';
import { submissionRemoved } from '../submissions/submissionsSlice';
import { createAnswer } from './answers';
import {
  answerGiven,
  attemptFinished,
  selectLatestResult,
  selectOpenAttemptById,
} from './attemptsSlice';

const selectQueuedAnswers = createSubmissionsSelector('saveAnswer');

/** Stores an answer on the device, and queues it if the server knows the attempt. */
export function recordAnswer(
  attemptId: string,
  blockId: string,
  selectedIndexes: number[],
): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectOpenAttemptById(getState(), attemptId);
    if (!attempt) return;
    const elapsedSec = differenceInSeconds(getServerTime(getState()), attempt.startedAt);
    const answer = createAnswer(attempt.answers, blockId, selectedIndexes, elapsedSec);
    dispatch(answerGiven({ attemptId, answer }));
    if (!attempt.isOnServer) return;
    dispatch(
      enqueueSubmission({
        endpoint: 'saveAnswer',
        args: { attemptId, answer },
        title: `An answer in ${attempt.lessonTitle}`,
        key: `${attemptId}:${blockId}`,
      }),
    );
  };
}

/** Queues the attempt's submission. Returns false if it had already ended. */
export function finishAttempt(attemptId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const attempt = selectOpenAttemptById(getState(), attemptId);
    if (!attempt) return false;
    const { id, lessonVersionId, assignmentId, startedAt, answers } = attempt;
    const submittedAt = getServerTime(getState()).toISOString();
    dispatch(
      enqueueSubmission({
        endpoint: 'submitAttempt',
        args: {
          submitAttemptRequest: {
            id,
            lessonVersionId,
            assignmentId,
            startedAt,
            submittedAt,
            answers,
          },
        },
        title: attempt.lessonTitle,
        key: id,
      }),
    );
    // The submission repeats every answer, and must not wait behind them at a deadline.
    selectQueuedAnswers(getState())
      .filter(({ args }) => args.attemptId === id)
      .forEach((submission) => dispatch(submissionRemoved(submission.id)));
    dispatch(attemptFinished(attempt));
    return true;
  };
}

/** Deletes the cached media of the attempt that ended last. An assessment's URLs are per attempt. */
export function removeAttemptMedia(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const prefix = `/attempts/${selectLatestResult(getState())?.id}/`;
    const urls = Object.keys(selectCachedFiles(getState()));
    return dispatch(removeCachedMedia(urls.filter((url) => url.startsWith(prefix))));
  };
}
