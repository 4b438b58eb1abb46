import { randomUUID } from 'expo-crypto';

import { api, type AttemptDetail } from '../api';
import type { AppThunk } from '../store';

/** `deadlineMs` is on the `performance.now()` clock, which a change of the device's time does not move. */
export type TimedAttempt = AttemptDetail & { deadlineMs: number };

function addDeadline(detail: AttemptDetail): TimedAttempt {
  return { ...detail, deadlineMs: performance.now() + (detail.remainingMs ?? 0) };
}

/** `getAttempt` with its time left fixed on arrival, so that a cached response stays correct. */
const assessmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAssessment: build.query<TimedAttempt, string>({
      query: (attemptId) => ({ url: `/attempts/${attemptId}` }),
      transformResponse: addDeadline,
      async onQueryStarted(_attemptId, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (response && response.data.attempt.status !== 'in_progress') {
          dispatch(api.util.invalidateTags(['attempts', 'lessons', 'progress']));
        }
      },
    }),
  }),
});

export const { useGetAssessmentQuery } = assessmentApi;
export const isAssessmentReceived = assessmentApi.endpoints.getAssessment.matchFulfilled;

/** Starts the timer, or joins the attempt that is open on another device. Resolves to its ID. */
export function startAssessment(lessonId: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const startAttemptRequest = { id: randomUUID(), lessonId };
    const detail = await dispatch(
      api.endpoints.startAttempt.initiate({ startAttemptRequest }, { track: false }),
    ).unwrap();
    const attemptId = detail.attempt.id;
    await dispatch(
      assessmentApi.util.upsertQueryData('getAssessment', attemptId, addDeadline(detail)),
    );
    return attemptId;
  };
}
