import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Lesson } from '../api';
import { lessonStored, selectStoredLesson } from '../lessons/lessonContentSlice';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';
import type { AppThunk, RootState } from '../store';
import { attemptOpened, selectOpenAttempts } from './attemptsSlice';
import { hasProgress, openAttemptSchema } from './openAttempt';

const itemSchema = z.object({
  accountId: z.string(),
  attempt: openAttemptSchema,
  lesson: createResponseSchema<Lesson>(),
});

type SuspendedAttempt = z.infer<typeof itemSchema>;

/** Attempts that exist only on this device, from the expiry of a session until the next sign-in. */
const suspendedAttemptsSlice = createSlice({
  name: 'suspendedAttempts',
  initialState: { items: [] as SuspendedAttempt[] },
  reducers: {
    attemptSuspended(state, { payload }: PayloadAction<SuspendedAttempt>) {
      state.items.unshift(payload);
    },
    suspendedAttemptsCleared(state) {
      state.items = [];
    },
  },
});

const { attemptSuspended, suspendedAttemptsCleared } = suspendedAttemptsSlice.actions;

/** `sessionState` is the state before the session of `accountId` ended. */
export function suspendAttempts(accountId: string, sessionState: RootState): AppThunk {
  return (dispatch) => {
    for (const attempt of selectOpenAttempts(sessionState)) {
      const lesson = selectStoredLesson(sessionState, attempt.lessonId);
      if (lesson && !attempt.isOnServer && hasProgress(attempt)) {
        dispatch(attemptSuspended({ accountId, attempt, lesson }));
      }
    }
  };
}

/** Reopens the attempts of `accountId` and deletes those of every other account. */
export function restoreAttempts(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const items = getState().suspendedAttempts.items.filter((item) => item.accountId === accountId);
    for (const { attempt, lesson } of items) {
      dispatch(lessonStored(lesson));
      dispatch(attemptOpened(attempt));
    }
    dispatch(suspendedAttemptsCleared());
  };
}

export const suspendedAttemptsReducer = persistSlice(suspendedAttemptsSlice, {
  schema: z.object({ items: z.array(itemSchema) }),
  keepOnSignOut: true,
});
