import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Lesson } from '../api';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';

/** One version of each opened or downloaded lesson, by lesson ID: its open attempt's, if it has one. */
type StoredLessons = Partial<Record<string, Lesson>>;

const lessonContentSlice = createSlice({
  name: 'lessonContent',
  initialState: { lessons: {} as StoredLessons },
  reducers: {
    lessonStored(state, { payload: lesson }: PayloadAction<Lesson>) {
      state.lessons[lesson.id] = lesson;
    },
  },
  selectors: {
    selectStoredLessons: (state) => state.lessons,
    selectStoredLesson: (state, lessonId: string) => state.lessons[lessonId],
  },
});

export const { lessonStored } = lessonContentSlice.actions;
export const { selectStoredLessons, selectStoredLesson } = lessonContentSlice.selectors;

export const lessonContentReducer = persistSlice(lessonContentSlice, {
  schema: z.object({ lessons: z.record(z.string(), createResponseSchema<Lesson>()) }),
});
