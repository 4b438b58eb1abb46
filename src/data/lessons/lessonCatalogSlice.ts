import { createSlice } from '@reduxjs/toolkit';
import max from 'lodash/max';
import { z } from 'zod';

import { api, type Attempt, type LessonSummary, type StudentAssignment } from '../api';
import { isAssessmentReceived } from '../attempts/assessmentApi';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';

/** A list is null until its first response. */
type LessonCatalogState = {
  lessons: LessonSummary[] | null;
  assignments: StudentAssignment[] | null;
};

const initialState: LessonCatalogState = { lessons: null, assignments: null };

/** Keeps a row from showing its old state between a submission and the list's refetch. */
function applyResult(state: LessonCatalogState, attempt: Attempt): void {
  const { id, lessonId, status, score, passMark } = attempt;
  const lesson = state.lessons?.find((summary) => summary.id === lessonId);
  if (!lesson || status === 'in_progress') return;
  if (lesson.openAttemptId === id) lesson.openAttemptId = null;
  if (status !== 'submitted') return;
  lesson.bestScore = max([lesson.bestScore, score]) ?? null;
  lesson.completed ||= lesson.type === 'lesson' || (score !== null && score >= passMark);
}

const lessonCatalogSlice = createSlice({
  name: 'lessonCatalog',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.listLessons.matchFulfilled, (state, { payload }) => {
        state.lessons = payload;
      })
      .addMatcher(api.endpoints.listMyAssignments.matchFulfilled, (state, { payload }) => {
        state.assignments = payload;
      })
      .addMatcher(api.endpoints.submitAttempt.matchFulfilled, (state, { payload }) => {
        applyResult(state, payload);
      })
      .addMatcher(isAssessmentReceived, (state, { payload }) => {
        applyResult(state, payload.attempt);
      });
  },
  selectors: {
    selectLessons: (state) => state.lessons,
    selectAssignments: (state) => state.assignments,
  },
});

export const { selectLessons, selectAssignments } = lessonCatalogSlice.selectors;

export const lessonCatalogReducer = persistSlice(lessonCatalogSlice, {
  schema: z.object({
    lessons: z.array(createResponseSchema<LessonSummary>()).nullable(),
    assignments: z.array(createResponseSchema<StudentAssignment>()).nullable(),
  }),
});
