import type { Lesson } from '../api';
import { checkMedia } from '../media/mediaStatus';
import type { AppThunk } from '../store';
import { selectRemovedUploadUrls } from './lessonContentSlice';

/** Checks each upload of `lessons` on the server. Resolves to every URL known to be removed. */
export function findRemovedUploads(lessons: Lesson[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const urls = lessons.flatMap(({ blocks }) => blocks.flatMap(({ media }) => media?.url ?? []));
    const options = { subscribe: false, forceRefetch: true };
    await Promise.all(urls.map((url) => dispatch(checkMedia.initiate(url, options))));
    return selectRemovedUploadUrls(getState());
  };
}
