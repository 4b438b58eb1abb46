import type { AppThunk } from '../store';
import { lessonEditCleared } from './lessonEditsSlice';
import { cancelUpload } from './uploadFile';
import { selectUploads } from './uploadsSlice';

/** Clears the lesson's unsaved content and cancels its uploads, which would edit it again. */
export function discardLessonEdit(lessonId: string): AppThunk {
  return (dispatch, getState) => {
    Object.values(selectUploads(getState()))
      .filter((upload) => upload.lessonId === lessonId)
      .forEach((upload) => dispatch(cancelUpload(upload)));
    dispatch(lessonEditCleared(lessonId));
  };
}
