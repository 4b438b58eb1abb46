import type { AxiosProgressEvent } from 'axios';

import { api, type MediaAsset } from '../api';
import { getErrorMessage } from '../errorMessages';
import { selectToken } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { patchBlock } from './lessonContent';
import { editLesson, fetchOwnLesson } from './lessonEditing';
import { selectLessonEdit } from './lessonEditsSlice';
import { getUploadKey, uploadCleared, type UploadTarget, uploadUpdated } from './uploadsSlice';

const MAX_FILE_SIZE_BYTES = 100 * 1024 * 1024;

export type PickedFile = {
  name: string;
  sizeBytes: number | undefined;
  /** What FormData takes: a File on the web, `{ uri, name, type }` on a phone. */
  part: Blob;
};

type SendFileArg = { formData: FormData; onProgress: (fraction: number) => void };

// The generated `uploadMedia` sends a plain object, and reports no progress.
const { sendFile } = api.injectEndpoints({
  endpoints: (build) => ({
    sendFile: build.mutation<MediaAsset, SendFileArg>({
      query: ({ formData, onProgress }) => ({
        url: '/media',
        method: 'POST',
        body: formData,
        timeout: 0,
        onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
      }),
    }),
  }),
}).endpoints;

const activeRequests = new Map<string, { abort: () => void }>();

/** Uploads `file` and makes it the `media` of the target block. */
export function uploadFile(target: UploadTarget, file: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { lessonId, blockId } = target;
    const upload = { ...target, fileName: file.name, fraction: 0 };
    if ((file.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
      dispatch(uploadUpdated({ ...upload, errorMessage: 'This file is larger than 100 MB.' }));
      return;
    }

    const key = getUploadKey(target);
    const token = selectToken(getState());
    const isActive = (): boolean =>
      activeRequests.get(key) === request && selectToken(getState()) === token;
    const formData = new FormData();
    formData.append('file', file.part);
    const onProgress = (fraction: number): void => {
      if (isActive()) dispatch(uploadUpdated({ ...upload, fraction }));
    };
    dispatch(uploadUpdated(upload));
    const request = dispatch(sendFile.initiate({ formData, onProgress }, { track: false }));
    activeRequests.set(key, request);

    try {
      const { id, url, mime } = await request.unwrap();
      // The lesson may have left the query cache during a long upload.
      if (!selectLessonEdit(getState(), lessonId)) await dispatch(fetchOwnLesson(lessonId));
      if (!isActive()) return;
      const media = { id, url, mime };
      dispatch(editLesson(lessonId, (content) => patchBlock(content, blockId, { media })));
      dispatch(uploadCleared(target));
    } catch (error) {
      if (!isActive()) return;
      dispatch(uploadUpdated({ ...upload, errorMessage: getErrorMessage(error) }));
    }
    activeRequests.delete(key);
  };
}

export function cancelUpload(target: UploadTarget): AppThunk {
  return (dispatch) => {
    const key = getUploadKey(target);
    activeRequests.get(key)?.abort();
    activeRequests.delete(key);
    dispatch(uploadCleared(target));
  };
}
