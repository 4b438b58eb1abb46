import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../session/signedOut';

export type UploadTarget = { lessonId: string; blockId: string };

export type Upload = UploadTarget & {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
  /** Set when the upload has failed. */
  errorMessage?: string;
};

/** A copy keeps its source's block IDs, so a block ID alone is not unique. */
export const getUploadKey = ({ lessonId, blockId }: UploadTarget): string =>
  `${lessonId}/${blockId}`;

const initialState: Record<string, Upload> = {};

/** Uploads in progress and their failures. They outlive a screen, but not a restart. */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadUpdated(state, { payload }: PayloadAction<Upload>) {
      state[getUploadKey(payload)] = payload;
    },
    uploadCleared(state, { payload }: PayloadAction<UploadTarget>) {
      delete state[getUploadKey(payload)];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectUploads: (state) => state,
    selectUpload: (state, target: UploadTarget): Upload | undefined => state[getUploadKey(target)],
    selectIsUploading: (state, lessonId: string) =>
      Object.values(state).some((upload) => upload.lessonId === lessonId && !upload.errorMessage),
  },
});

export const { uploadUpdated, uploadCleared } = uploadsSlice.actions;
export const { selectUploads, selectUpload, selectIsUploading } = uploadsSlice.selectors;
export const uploadsReducer = uploadsSlice.reducer;
