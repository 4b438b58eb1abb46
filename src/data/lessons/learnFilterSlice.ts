import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { persistSlice } from '../persistSlice';

const filterSchema = z.object({
  section: z.enum(['lesson', 'case', 'quiz', 'assessment', 'video']),
  track: z.enum(['full', 'nursing']),
});

/** What the Learn tab lists. */
export type LearnFilter = z.infer<typeof filterSchema>;

const initialState: LearnFilter = { section: 'lesson', track: 'full' };

const learnFilterSlice = createSlice({
  name: 'learnFilter',
  initialState,
  reducers: {
    learnFilterChanged(state, { payload }: PayloadAction<Partial<LearnFilter>>) {
      Object.assign(state, payload);
    },
  },
});

export const { learnFilterChanged } = learnFilterSlice.actions;
export const selectLearnFilter = learnFilterSlice.selectSlice;
export const learnFilterReducer = persistSlice(learnFilterSlice, { schema: filterSchema });
