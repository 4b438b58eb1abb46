import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Answer, api } from '../api';
import { persistSlice } from '../persistSlice';
import { mergeAnswers } from './answers';
import { isAssessmentReceived } from './assessmentApi';
import {
  type AttemptResult,
  attemptResultSchema,
  type OpenAttempt,
  openAttemptSchema,
  toOpenAttempt,
} from './openAttempt';

type AttemptsState = {
  /** At most one per lesson, the most recently opened first. */
  open: OpenAttempt[];
  /** The result that the Learn tab shows until it is dismissed. */
  latestResult: AttemptResult | null;
};

const initialState: AttemptsState = { open: [], latestResult: null };

function findOpenAttempt(state: AttemptsState, attemptId: string): OpenAttempt | undefined {
  return state.open.find(({ id }) => id === attemptId);
}

function removeOpenAttempt(state: AttemptsState, attemptId: string): void {
  state.open = state.open.filter(({ id }) => id !== attemptId);
}

/** An attempt that the device already has keeps its step and its newer answers. */
function storeOpenAttempt(state: AttemptsState, attempt: OpenAttempt): void {
  const known = findOpenAttempt(state, attempt.id);
  const answers = mergeAnswers(attempt.answers, known?.answers ?? []);
  state.open = [
    { ...attempt, answers, stepIndex: known?.stepIndex ?? attempt.stepIndex },
    ...state.open.filter(({ lessonId }) => lessonId !== attempt.lessonId),
  ];
  if (!known) state.latestResult = null;
}

function endAttempt(state: AttemptsState, result: AttemptResult): void {
  removeOpenAttempt(state, result.id);
  state.latestResult = result;
}

const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    attemptOpened(state, { payload }: PayloadAction<OpenAttempt>) {
      storeOpenAttempt(state, payload);
    },
    answerGiven(state, { payload }: PayloadAction<{ attemptId: string; answer: Answer }>) {
      const attempt = findOpenAttempt(state, payload.attemptId);
      if (attempt) attempt.answers = mergeAnswers(attempt.answers, [payload.answer]);
    },
    stepChanged(state, { payload }: PayloadAction<{ attemptId: string; stepIndex: number }>) {
      const attempt = findOpenAttempt(state, payload.attemptId);
      if (attempt) attempt.stepIndex = payload.stepIndex;
    },
    attemptFinished(state, { payload: attempt }: PayloadAction<OpenAttempt>) {
      endAttempt(
        state,
        attemptResultSchema.parse({ ...attempt, status: 'in_progress', score: null }),
      );
    },
    attemptDiscarded(state, { payload: attemptId }: PayloadAction<string>) {
      removeOpenAttempt(state, attemptId);
    },
    resultDismissed(state) {
      state.latestResult = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.submitAttempt.matchFulfilled, (state, { payload: attempt }) => {
        removeOpenAttempt(state, attempt.id);
        if (state.latestResult?.id === attempt.id) state.latestResult = attempt;
      })
      .addMatcher(isAssessmentReceived, (state, { payload: detail }) => {
        if (detail.attempt.status !== 'in_progress') return endAttempt(state, detail.attempt);
        // A response that was in flight during the submission must not reopen the attempt.
        if (state.latestResult?.id === detail.attempt.id) return;
        const assessment = { blocks: detail.assessmentBlocks, endsAt: detail.endsAt };
        storeOpenAttempt(state, { ...toOpenAttempt(detail), assessment });
      });
  },
  selectors: {
    selectOpenAttempts: (state) => state.open,
    selectOpenAttempt: (state, lessonId: string) =>
      state.open.find((attempt) => attempt.lessonId === lessonId),
    selectOpenAttemptById: findOpenAttempt,
    selectLatestResult: (state) => state.latestResult,
  },
});

export const {
  attemptOpened,
  answerGiven,
  stepChanged,
  attemptFinished,
  attemptDiscarded,
  resultDismissed,
} = attemptsSlice.actions;
export const { selectOpenAttempts, selectOpenAttempt, selectOpenAttemptById, selectLatestResult } =
  attemptsSlice.selectors;

export const attemptsReducer = persistSlice(attemptsSlice, {
  schema: z.object({
    open: z.array(openAttemptSchema),
    latestResult: attemptResultSchema.nullable(),
  }),
});
