import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { persistSlice } from '../persistSlice';

const cachedFileSchema = z.object({ fileName: z.string(), sizeBytes: z.number() });

/** The complete downloads, keyed by their stable URL. */
export type CachedFiles = Partial<Record<string, z.infer<typeof cachedFileSchema>>>;

const mediaCacheSlice = createSlice({
  name: 'mediaCache',
  initialState: { files: {} as CachedFiles },
  reducers: {
    mediaCached(state, { payload }: PayloadAction<CachedFiles>) {
      Object.assign(state.files, payload);
    },
    mediaRemoved(state, { payload: urls }: PayloadAction<string[]>) {
      urls.forEach((url) => delete state.files[url]);
    },
  },
  selectors: {
    selectCachedFiles: (state) => state.files,
    selectIsMediaCached: (state, url: string) => url in state.files,
    /** In bytes. */
    selectCachedMediaSize: (state) => sumBy(Object.values(state.files), 'sizeBytes'),
  },
});

export const { mediaCached, mediaRemoved } = mediaCacheSlice.actions;
export const { selectCachedFiles, selectIsMediaCached, selectCachedMediaSize } =
  mediaCacheSlice.selectors;

export const mediaCacheReducer = persistSlice(mediaCacheSlice, {
  schema: z.object({ files: z.record(z.string(), cachedFileSchema) }),
});
