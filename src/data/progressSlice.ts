import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { CATEGORIES } from '@/src/theme/categories';

import { api, type Attempt, type ProgressSummary } from './api';
import { persistSlice } from './persistSlice';
import { createResponseSchema } from './responseSchema';

/** The last responses, for the Progress tab while offline. */
type ProgressState = { summary: ProgressSummary | null; latestAttempts: Attempt[] };

const initialState: ProgressState = { summary: null, latestAttempts: [] };

const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.getProgressSummary.matchFulfilled, (state, { payload }) => {
        state.summary = payload;
      })
      .addMatcher(api.endpoints.listAttempts.matchFulfilled, (state, { payload, meta }) => {
        if (!meta.arg.originalArgs.cursor) state.latestAttempts = payload.items;
      });
  },
  selectors: {
    selectProgressSummary: (state) => state.summary,
    selectLatestAttempts: (state) => state.latestAttempts,
  },
});

export const { selectProgressSummary, selectLatestAttempts } = progressSlice.selectors;

const completionSchema = z.object({
  completedCount: z.number(),
  availableCount: z.number(),
  percent: z.number(),
});

const summarySchema = z.object({
  overall: completionSchema,
  categories: z.array(completionSchema.extend({ category: z.enum(CATEGORIES) })),
  placement: z.object({ correctCount: z.number(), tryCount: z.number() }),
  confusions: z.array(
    z.object({
      soundId: z.string(),
      otherSoundId: z.string(),
      missCount: z.number(),
      tryCount: z.number(),
    }),
  ),
});

export const progressReducer = persistSlice(progressSlice, {
  schema: z.object({
    summary: summarySchema.nullable(),
    latestAttempts: z.array(createResponseSchema<Attempt>()),
  }),
});
