import { randomUUID } from 'expo-crypto';

import { api, type Lesson, type StartAttemptRequest } from '../api';
import { selectIsOnline } from '../connectivitySlice';
import { findLessonAssignment, listOpenAssignments } from '../lessons/assignments';
import { selectAssignments } from '../lessons/lessonCatalogSlice';
import { lessonStored, selectStoredLesson } from '../lessons/lessonContentSlice';
import { listSteps } from '../lessons/steps';
import { isServerFailure, type RequestError, toRequestError } from '../requestError';
import { getServerTime } from '../serverClockSlice';
import type { AppThunk } from '../store';
import { attemptDiscarded, attemptOpened, selectOpenAttempt } from './attemptsSlice';
import { toOpenAttempt } from './openAttempt';
import { selectIsResultPending, selectUnsyncedAttempts } from './unsyncedAttempts';

/** How long a lesson that is on the device waits for the server before it starts without it. */
const STORED_LESSON_TIMEOUT_MS = 3000;
/** The lesson is gone, or its assignment takes no further attempt. */
const CLOSED_STATUSES: (number | null)[] = [404, 409];

const ATTEMPTS_EXHAUSTED: RequestError = { status: 409, code: 'attempts_exhausted' };

function startOnServer(
  startAttemptRequest: StartAttemptRequest,
  timeoutMs?: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = dispatch(
      api.endpoints.startAttempt.initiate({ startAttemptRequest }, { track: false }),
    );
    const timer = timeoutMs === undefined ? undefined : setTimeout(request.abort, timeoutMs);
    const detail = await request.unwrap().finally(() => clearTimeout(timer));
    if (detail.lesson) dispatch(lessonStored(detail.lesson));
    dispatch(attemptOpened(toOpenAttempt(detail)));
  };
}

function startOnDevice(id: string, lesson: Lesson): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const now = getServerTime(state);
    const assignments = listOpenAssignments(
      selectAssignments(state) ?? [],
      selectUnsyncedAttempts(state),
      now,
    );
    const assignment = findLessonAssignment(assignments, lesson.id);

    const saved = selectOpenAttempt(state, lesson.id);
    const isOutsideAssignment =
      assignment !== undefined && assignments.every(({ id }) => id !== saved?.assignmentId);
    if (saved?.lessonVersionId === lesson.versionId && !isOutsideAssignment) {
      return void dispatch(attemptOpened(saved));
    }

    if (assignment?.attemptsLeft === 0) throw ATTEMPTS_EXHAUSTED;
    dispatch(
      attemptOpened({
        id,
        lessonId: lesson.id,
        lessonTitle: lesson.title,
        lessonType: lesson.type,
        passMark: lesson.passMark,
        lessonVersionId: lesson.versionId,
        assignmentId: assignment?.id ?? null,
        startedAt: now.toISOString(),
        isOnServer: false,
        answers: [],
        stepIndex: 0,
        stepCount: listSteps(lesson).length,
      }),
    );
  };
}

/**
 * Starts or resumes a lesson, quiz or case. When it resolves, the store has the open attempt and
 * its lesson. Rejects with a RequestError.
 */
export function beginAttempt(lessonId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const request = { id: randomUUID(), lessonId };
    const lesson = selectStoredLesson(state, lessonId);
    if (!lesson) return dispatch(startOnServer(request));

    const saved = selectOpenAttempt(state, lessonId);
    // Until a queued result arrives, the server would return that finished attempt as the open one.
    const hasPendingResult = selectIsResultPending(state, lessonId);
    if (selectIsOnline(state) && saved?.isOnServer !== false && !hasPendingResult) {
      try {
        return await dispatch(startOnServer(request, STORED_LESSON_TIMEOUT_MS));
      } catch (error) {
        const { status } = toRequestError(error);
        if (saved && CLOSED_STATUSES.includes(status)) dispatch(attemptDiscarded(saved.id));
        if (!isServerFailure(error)) throw error;
      }
    }
    // The same ID, in case the start reached the server and only its response was lost.
    dispatch(startOnDevice(request.id, lesson));
  };
}
