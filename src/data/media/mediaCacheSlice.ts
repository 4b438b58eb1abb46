import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { persistSlice } from '../persistSlice';

const cachedFileSchema = z.object({
  fileName: z.string(),
  sizeBytes: z.number(),
  /** True once the user has downloaded the file, which exempts it from eviction. */
  isPinned: z.boolean(),
  /** Epoch milliseconds. */
  usedAt: z.number(),
});

/** The complete downloads, keyed by their stable URL. */
export type CachedFiles = Partial<Record<string, z.infer<typeof cachedFileSchema>>>;

const mediaCacheSlice = createSlice({
  name: 'mediaCache',
  initialState: { files: {} as CachedFiles },
  reducers: {
    mediaCached(state, { payload }: PayloadAction<CachedFiles>) {
      Object.assign(state.files, payload);
    },
    mediaUsed(state, { payload }: PayloadAction<{ url: string; usedAt: number }>) {
      const file = state.files[payload.url];
      if (file) file.usedAt = payload.usedAt;
    },
    mediaPinned(state, { payload: url }: PayloadAction<string>) {
      const file = state.files[url];
      if (file) file.isPinned = true;
    },
    mediaRemoved(state, { payload: urls }: PayloadAction<string[]>) {
      urls.forEach((url) => delete state.files[url]);
    },
  },
  selectors: {
    selectCachedFiles: (state) => state.files,
    /** In bytes. */
    selectCachedMediaSize: (state) => sumBy(Object.values(state.files), 'sizeBytes'),
  },
});

export const { mediaCached, mediaUsed, mediaPinned, mediaRemoved } = mediaCacheSlice.actions;
export const { selectCachedFiles, selectCachedMediaSize } = mediaCacheSlice.selectors;

/** Whether all of `urls` are exempt from eviction. Only then is an item shown as downloaded. */
export function areFilesPinned(files: CachedFiles, urls: string[]): boolean {
  return urls.every((url) => files[url]?.isPinned);
}

export const mediaCacheReducer = persistSlice(mediaCacheSlice, {
  schema: z.object({ files: z.record(z.string(), cachedFileSchema) }),
  migrations: [
    // Version 0 did not record which files the user had downloaded, so all of them are pinned.
    ({ files }) => ({
      files: mapValues(files as CachedFiles, (file) => ({ ...file, isPinned: true, usedAt: 0 })),
    }),
  ],
});
