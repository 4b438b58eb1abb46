import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type Video } from '../api';
import { enqueueCompletion, mergeCompletedIds } from '../completedItems';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';
import type { AppThunk } from '../store';

/** `videos` is null until the first response. */
type VideoLibraryState = { videos: Video[] | null; watchedVideoIds: string[] };

const initialState: VideoLibraryState = { videos: null, watchedVideoIds: [] };

const videoLibrarySlice = createSlice({
  name: 'videoLibrary',
  initialState,
  reducers: {
    videoWatched(state, { payload: videoId }: PayloadAction<string>) {
      state.watchedVideoIds.push(videoId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.listVideos.matchFulfilled, (state, { payload }) => {
        state.videos = payload;
      })
      .addMatcher(api.endpoints.listCompletedItems.matchFulfilled, (state, { payload }) => {
        state.watchedVideoIds = mergeCompletedIds(state.watchedVideoIds, payload, 'video');
      });
  },
  selectors: {
    selectVideos: (state) => state.videos,
    selectWatchedVideoIds: (state) => state.watchedVideoIds,
  },
});

export const { selectVideos, selectWatchedVideoIds } = videoLibrarySlice.selectors;

export function markVideoWatched(videoId: string, title: string): AppThunk {
  return (dispatch, getState) => {
    if (selectWatchedVideoIds(getState()).includes(videoId)) return;
    dispatch(videoLibrarySlice.actions.videoWatched(videoId));
    dispatch(enqueueCompletion({ itemType: 'video', itemId: videoId }, `Watched ${title}`));
  };
}

export const videoLibraryReducer = persistSlice(videoLibrarySlice, {
  schema: z.object({
    videos: z.array(createResponseSchema<Video>()).nullable(),
    watchedVideoIds: z.array(z.string()),
  }),
});
