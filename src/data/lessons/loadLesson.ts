import { api, type Lesson } from '../api';
import { selectOpenAttempt } from '../attempts/attemptsSlice';
import type { AppThunk } from '../store';
import { lessonStored, selectStoredLesson } from './lessonContentSlice';

/** Fetches and stores the published version, unless an open attempt needs the stored one. */
export function loadLesson(lessonId: string): AppThunk<Promise<Lesson>> {
  return async (dispatch, getState) => {
    const options = { subscribe: false, forceRefetch: true };
    const published = await dispatch(
      api.endpoints.getLesson.initiate({ lessonId }, options),
    ).unwrap();
    const stored = selectStoredLesson(getState(), lessonId);
    if (stored && selectOpenAttempt(getState(), lessonId)) return stored;
    dispatch(lessonStored(published));
    return published;
  };
}
