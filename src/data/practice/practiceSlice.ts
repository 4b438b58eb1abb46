import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type ClipReference, type PracticeItem, type PracticeRound } from '../api';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';
import type { RootState } from '../store';
import { createSubmissionsSelector } from '../submissions/submissionSelectors';
import { createSession, type PracticeSession } from './practiceSession';

type PracticeState = {
  nextRound: PracticeRound | null;
  /** A newer plan, which waits here while only `nextRound` is downloaded. */
  replacementRound: PracticeRound | null;
  /** Epoch milliseconds, or null once something has changed what the next round should hold. */
  plannedAt: number | null;
  /** The entitlement that `nextRound` was planned for. */
  hasPremium: boolean;
  session: PracticeSession | null;
  /** Epoch milliseconds. */
  lastFinishedAt: number | null;
  /** One-time patients whose files can leave the media cache. */
  discardedClips: ClipReference[];
};

const MAX_PLAN_AGE_MS = 6 * 60 * 60 * 1000;

const initialState: PracticeState = {
  nextRound: null,
  replacementRound: null,
  plannedAt: null,
  hasPremium: false,
  session: null,
  lastFinishedAt: null,
  discardedClips: [],
};

function discardClips(state: PracticeState, round: PracticeRound | null | undefined): void {
  const clips = round?.items.map(({ clip }) => clip) ?? [];
  state.discardedClips.push(...clips.filter(({ seed }) => seed !== undefined));
}

const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    practiceStarted: (state) => {
      if (state.session || !state.nextRound) return;
      state.session = createSession(state.nextRound);
      state.nextRound = null;
      discardClips(state, state.replacementRound);
      state.replacementRound = null;
    },
    nextRoundReplaced: (state) => {
      if (!state.replacementRound) return;
      discardClips(state, state.nextRound);
      state.nextRound = state.replacementRound;
      state.replacementRound = null;
    },
    practiceChanged: (state, { payload }: PayloadAction<PracticeSession>) => {
      state.session = payload;
    },
    practiceFinished: (state, { payload: finishedAt }: PayloadAction<number>) => {
      discardClips(state, state.session?.round);
      state.session = null;
      state.lastFinishedAt = finishedAt;
    },
    discardedClipsRemoved: (state) => {
      state.discardedClips = [];
    },
  },
  extraReducers: (builder) => {
    const {
      createPracticeAnswer,
      getEntitlement,
      getPracticeDrill,
      getPracticeRound,
      submitAttempt,
    } = api.endpoints;
    builder
      .addMatcher(getPracticeRound.matchFulfilled, (state, { payload, meta }) => {
        discardClips(state, state.replacementRound);
        if (state.nextRound) state.replacementRound = payload;
        else state.nextRound = payload;
        state.plannedAt = meta.fulfilledTimeStamp;
      })
      .addMatcher(getPracticeDrill.matchFulfilled, (state, { payload }) => {
        discardClips(state, payload);
      })
      .addMatcher(getEntitlement.matchFulfilled, (state, { payload }) => {
        if (state.hasPremium !== payload.premium) state.plannedAt = null;
        state.hasPremium = payload.premium;
      })
      .addMatcher(
        isAnyOf(createPracticeAnswer.matchFulfilled, submitAttempt.matchFulfilled),
        (state) => {
          state.plannedAt = null;
        },
      );
  },
  selectors: {
    selectNextRound: (state) => state.nextRound,
    selectReplacementRound: (state) => state.replacementRound,
    selectPracticeSession: (state) => state.session,
    selectLastPracticeTime: (state) => state.lastFinishedAt,
    selectDiscardedClips: (state) => state.discardedClips,
  },
});

export const {
  practiceStarted,
  nextRoundReplaced,
  practiceChanged,
  practiceFinished,
  discardedClipsRemoved,
} = practiceSlice.actions;
export const {
  selectNextRound,
  selectReplacementRound,
  selectPracticeSession,
  selectLastPracticeTime,
  selectDiscardedClips,
} = practiceSlice.selectors;

const selectPracticeAnswers = createSubmissionsSelector('createPracticeAnswer');

/** The server plans from the answers that it has, so a new plan waits for the pending ones. */
export function selectNeedsNextRound(state: RootState): boolean {
  const { nextRound, plannedAt, session } = state.practice;
  const isOutdated = !nextRound || plannedAt === null || Date.now() - plannedAt > MAX_PLAN_AGE_MS;
  return isOutdated && !session && selectPracticeAnswers(state).every(({ failure }) => failure);
}

const roundSchema = z.object({
  dueCount: z.number(),
  newSoundIds: z.array(z.string()),
  items: z.array(createResponseSchema<PracticeItem>()),
});

export const practiceReducer = persistSlice(practiceSlice, {
  schema: z.object({
    nextRound: roundSchema.nullable(),
    replacementRound: roundSchema.nullable().default(null),
    plannedAt: z.number().nullable(),
    hasPremium: z.boolean(),
    session: z
      .object({
        round: roundSchema,
        stepIndex: z.number(),
        chosenSoundIds: z.record(z.string(), z.string()),
      })
      .nullable(),
    lastFinishedAt: z.number().nullable(),
    discardedClips: z.array(z.looseObject({ soundId: z.string() })),
  }),
});
