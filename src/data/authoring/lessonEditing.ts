import { randomUUID } from 'expo-crypto';

import { api, type LessonContent, type LessonType, type OwnLesson } from '../api';
import type { AppThunk } from '../store';
import { createLessonContent } from './lessonContent';
import {
  isBlankEdit,
  lessonEditCleared,
  lessonEdited,
  selectLessonEdit,
  selectLessonEdits,
  UNSAVED_REVISION,
} from './lessonEditsSlice';

export type ContentUpdate = (content: LessonContent) => LessonContent;

/** Starts a lesson on the device and returns its ID. The first save creates it on the server. */
export function startLesson(type: LessonType): AppThunk<string> {
  return (dispatch, getState) => {
    Object.entries(selectLessonEdits(getState()))
      .filter(([, edit]) => isBlankEdit(edit))
      .forEach(([blankId]) => dispatch(lessonEditCleared(blankId)));
    const lessonId = randomUUID();
    const edit = { baseRevision: UNSAVED_REVISION, content: createLessonContent(type) };
    dispatch(lessonEdited({ lessonId, edit }));
    return lessonId;
  };
}

/** Applies `update` to the unsaved content, or else to the cached content from the server. */
export function editLesson(lessonId: string, update: ContentUpdate): AppThunk {
  return (dispatch, getState) => {
    const saved = api.endpoints.getOwnLesson.select({ lessonId })(getState()).data;
    const base =
      selectLessonEdit(getState(), lessonId) ??
      (saved && { baseRevision: saved.revision, content: saved.content });
    if (!base) return;
    dispatch(lessonEdited({ lessonId, edit: { ...base, content: update(base.content) } }));
  };
}

/** Resolves to the server's latest copy. */
export function fetchOwnLesson(lessonId: string): AppThunk<Promise<OwnLesson>> {
  const options = { subscribe: false, forceRefetch: true };
  return (dispatch) =>
    dispatch(api.endpoints.getOwnLesson.initiate({ lessonId }, options)).unwrap();
}

/** Saves the unsaved content, if any. With `overwrite`, it replaces a newer draft. */
export function saveLesson(
  lessonId: string,
  { overwrite = false } = {},
): AppThunk<Promise<OwnLesson | undefined>> {
  return async (dispatch, getState) => {
    const edit = selectLessonEdit(getState(), lessonId);
    if (!edit) return undefined;
    const baseRevision = overwrite
      ? (await dispatch(fetchOwnLesson(lessonId))).revision
      : edit.baseRevision;
    const saveLessonRequest = { baseRevision, content: edit.content };
    const saved = await dispatch(
      api.endpoints.saveOwnLesson.initiate({ lessonId, saveLessonRequest }),
    ).unwrap();
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getOwnLesson', arg: { lessonId }, value: saved },
      ]),
    );

    // Changes made during the request stay unsaved, on top of the new revision.
    const latestEdit = selectLessonEdit(getState(), lessonId);
    dispatch(
      latestEdit && latestEdit.content !== edit.content
        ? lessonEdited({ lessonId, edit: { ...latestEdit, baseRevision: saved.revision } })
        : lessonEditCleared(lessonId),
    );
    return saved;
  };
}
