import { addMilliseconds } from 'date-fns/addMilliseconds';
import { randomUUID } from 'expo-crypto';

import { api, type AttemptDetail } from '../api';
import { selectForegroundCount } from '../connectivitySlice';
import { getServerTime } from '../serverClockSlice';
import type { AppThunk, RootState } from '../store';

export type TimedAttempt = AttemptDetail & {
  /** On the `performance.now()` clock, which a change of the device's time does not move. */
  deadlineMs: number;
  /** The same deadline on the server's clock. Unlike `deadlineMs`, it is valid after a restart. */
  endsAt: string;
  /** `selectForegroundCount` when the request was sent. `deadlineMs` can be too late once it has changed. */
  foregroundCount: number;
};

function addDeadline(
  detail: AttemptDetail,
  serverTime: Date,
  foregroundCount: number,
): TimedAttempt {
  const remainingMs = detail.remainingMs ?? 0;
  return {
    ...detail,
    deadlineMs: performance.now() + remainingMs,
    endsAt: addMilliseconds(serverTime, remainingMs).toISOString(),
    foregroundCount,
  };
}

/** `getAttempt` with its time left fixed on arrival, so that a cached response stays correct. */
const assessmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAssessment: build.query<TimedAttempt, string>({
      async queryFn(attemptId, { getState }, _extraOptions, sendRequest) {
        const foregroundCount = selectForegroundCount(getState() as RootState);
        const { data, error } = await sendRequest({ url: `/attempts/${attemptId}` });
        if (error) return { error };
        const serverTime = getServerTime(getState() as RootState);
        return { data: addDeadline(data as AttemptDetail, serverTime, foregroundCount) };
      },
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
  return async (dispatch, getState) => {
    const startAttemptRequest = { id: randomUUID(), lessonId };
    const foregroundCount = selectForegroundCount(getState());
    const detail = await dispatch(
      api.endpoints.startAttempt.initiate({ startAttemptRequest }, { track: false }),
    ).unwrap();
    const attemptId = detail.attempt.id;
    const timedAttempt = addDeadline(detail, getServerTime(getState()), foregroundCount);
    await dispatch(assessmentApi.util.upsertQueryData('getAssessment', attemptId, timedAttempt));
    return attemptId;
  };
}
