import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import union from 'lodash/union';
import { z } from 'zod';

import { api, type Video } from '../api';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';
import type { AppThunk } from '../store';
import { enqueueSubmission } from '../submissions/enqueueSubmission';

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
        const videoIds = payload.flatMap((item) => (item.itemType === 'video' ? item.itemId : []));
        // The union keeps videos whose progress is still in the offline queue.
        state.watchedVideoIds = union(state.watchedVideoIds, videoIds);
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
    dispatch(
      enqueueSubmission({
        endpoint: 'completeItem',
        args: { progressItem: { itemType: 'video', itemId: videoId } },
        title: `Watched ${title}`,
        key: `video:${videoId}`,
      }),
    );
  };
}

export const videoLibraryReducer = persistSlice(videoLibrarySlice, {
  schema: z.object({
    videos: z.array(createResponseSchema<Video>()).nullable(),
    watchedVideoIds: z.array(z.string()),
  }),
});
