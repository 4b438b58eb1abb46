import { useListCompletedItemsQuery, useListVideosQuery, type Video } from '@/src/data/api';
import { selectVideos, selectWatchedVideoIds } from '@/src/data/videos/videoLibrarySlice';

import { type CatalogStatus, getCatalogStatus } from './catalogStatus';
import { useAppSelector } from './useStore';

type VideoCatalog = {
  videos: Video[];
  watchedVideoIds: string[];
  status: CatalogStatus;
  error: unknown;
  refetch: () => void;
};

/** Returns the stored videos and their watched state, and refreshes both from the server. */
export function useVideoCatalog(): VideoCatalog {
  const { error, isFetching, refetch } = useListVideosQuery();
  useListCompletedItemsQuery();
  const videos = useAppSelector(selectVideos);
  return {
    videos: videos ?? [],
    watchedVideoIds: useAppSelector(selectWatchedVideoIds),
    status: getCatalogStatus(videos !== null, [{ error, isFetching }]),
    error,
    refetch: () => void refetch(),
  };
}
