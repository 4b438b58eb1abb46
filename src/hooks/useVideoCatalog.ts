import { useListCompletedItemsQuery, useListVideosQuery, type Video } from '@/src/data/api';
import { selectVideos, selectWatchedVideoIds } from '@/src/data/videos/videoLibrarySlice';

import { useAppSelector } from './useStore';

export type VideoCatalog = {
  videos: Video[];
  watchedVideoIds: string[];
  /** `ready` whenever the device has a copy, even if the last refresh failed. */
  status: 'loading' | 'error' | 'ready';
  error: unknown;
  refetch: () => void;
};

/** Returns the stored videos and their watched state, and refreshes both from the server. */
export function useVideoCatalog(): VideoCatalog {
  const { error, isFetching, refetch } = useListVideosQuery();
  useListCompletedItemsQuery();
  const videos = useAppSelector(selectVideos);
  const hasFailed = error !== undefined && !isFetching;
  return {
    videos: videos ?? [],
    watchedVideoIds: useAppSelector(selectWatchedVideoIds),
    status: videos ? 'ready' : hasFailed ? 'error' : 'loading',
    error,
    refetch: () => void refetch(),
  };
}
