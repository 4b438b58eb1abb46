import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pull from 'lodash/pull';
import union from 'lodash/union';
import { z } from 'zod';

import type { Lesson } from '../api';
import { checkMedia } from '../media/mediaStatus';
import { persistSlice } from '../persistSlice';
import { toRequestError } from '../requestError';
import { createResponseSchema } from '../responseSchema';

/** One version of each opened or downloaded lesson, by lesson ID: its open attempt's, if it has one. */
type StoredLessons = Partial<Record<string, Lesson>>;

const lessonContentSlice = createSlice({
  name: 'lessonContent',
  initialState: { lessons: {} as StoredLessons, removedUploadUrls: [] as string[] },
  reducers: {
    lessonStored(state, { payload: lesson }: PayloadAction<Lesson>) {
      state.lessons[lesson.id] = lesson;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(checkMedia.matchRejected, (state, { payload: error, meta }) => {
        if (toRequestError(error).status === 404)
          state.removedUploadUrls = union(state.removedUploadUrls, [meta.arg.originalArgs]);
      })
      // The server also answers 404 while the user has no access to the upload.
      .addMatcher(checkMedia.matchFulfilled, (state, { meta }) => {
        pull(state.removedUploadUrls, meta.arg.originalArgs);
      });
  },
  selectors: {
    selectStoredLessons: (state) => state.lessons,
    selectStoredLesson: (state, lessonId: string) => state.lessons[lessonId],
    selectRemovedUploadUrls: (state) => state.removedUploadUrls,
  },
});

export const { lessonStored } = lessonContentSlice.actions;
export const { selectStoredLessons, selectStoredLesson, selectRemovedUploadUrls } =
  lessonContentSlice.selectors;

export const lessonContentReducer = persistSlice(lessonContentSlice, {
  schema: z.object({
    lessons: z.record(z.string(), createResponseSchema<Lesson>()),
    removedUploadUrls: z.array(z.string()).default([]),
  }),
});
