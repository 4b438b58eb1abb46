import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createLessonEditsStorage } from '@/src/storage/lessonEditsStorage';

import { api, type LessonContent } from '../api';
import { persistSlice } from '../persistSlice';
import { isSessionStarted } from '../session/sessionSlice';
import { signedOut } from '../session/signedOut';

/** The `baseRevision` of a lesson that the server does not have yet. */
export const UNSAVED_REVISION = 0;

const contentSchema = z.object({ title: z.string(), blocks: z.array(z.unknown()) });
const editSchema = z.object({
  baseRevision: z.number(),
  content: z.custom<LessonContent>((value) => contentSchema.safeParse(value).success),
});
const stateSchema = z.object({
  byLessonId: z.record(z.string(), editSchema),
  /** The owner of the edits. It outlives an expired session, but not a sign-out. */
  accountId: z.string().nullable(),
});

/** Content that is not saved on the server, and the revision that it was edited from. */
export type LessonEdit = z.infer<typeof editSchema>;

const initialState: z.infer<typeof stateSchema> = { byLessonId: {}, accountId: null };

const lessonEditsSlice = createSlice({
  name: 'lessonEdits',
  initialState,
  reducers: {
    lessonEdited(state, { payload }: PayloadAction<{ lessonId: string; edit: LessonEdit }>) {
      state.byLessonId[payload.lessonId] = payload.edit;
    },
    lessonEditCleared(state, { payload: lessonId }: PayloadAction<string>) {
      delete state.byLessonId[lessonId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, (state, { payload: expiry }) =>
        expiry ? { ...state, accountId: expiry.accountId } : initialState,
      )
      .addMatcher(isSessionStarted, (state, { payload: { user } }) => {
        const isOwner = state.accountId === null || state.accountId === user.id;
        return { ...(isOwner ? state : initialState), accountId: user.id };
      })
      // State migrated from version 0 during a session has no owner.
      .addMatcher(api.endpoints.getMe.matchFulfilled, (state, { payload: user }) => {
        state.accountId ??= user.id;
      });
  },
  selectors: {
    selectLessonEdits: (state) => state.byLessonId,
    selectLessonEdit: (state, lessonId: string): LessonEdit | undefined =>
      state.byLessonId[lessonId],
  },
});

export const { lessonEdited, lessonEditCleared } = lessonEditsSlice.actions;
export const { selectLessonEdits, selectLessonEdit } = lessonEditsSlice.selectors;
export const lessonEditsReducer = persistSlice(lessonEditsSlice, {
  schema: stateSchema,
  migrations: [({ byLessonId, expiredAccountId }) => ({ byLessonId, accountId: expiredAccountId })],
  storage: createLessonEditsStorage(),
  keepOnSignOut: true,
});

/** Whether `edit` is a new lesson that was opened and left empty. */
export function isBlankEdit({ baseRevision, content }: LessonEdit): boolean {
  const isEmpty = content.title === '' && content.summary === '' && content.blocks.length === 0;
  return baseRevision === UNSAVED_REVISION && isEmpty;
}
