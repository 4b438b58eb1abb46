import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VideoPlayer } from '@/src/components/shared/video/VideoPlayer';
import { Skeleton, StackScreen } from '@/src/components/ui';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';

import { VideoInformation } from './VideoInformation';

export function VideoScreen(): ReactElement {
  const { id: videoId } = useLocalSearchParams<{ id: string }>();
  const { videos, status, watchedVideoIds } = useVideoCatalog();
  const video = videos.find(({ id }) => id === videoId);
  return (
    <StackScreen title={video?.title ?? 'Video'}>
      <VideoPlayer videoId={videoId} isStandalone />
      {status === 'loading' && (
        <>
          <Skeleton width="40%" height={24} />
          <Skeleton />
          <Skeleton width="70%" />
        </>
      )}
      {video && <VideoInformation video={video} isWatched={watchedVideoIds.includes(videoId)} />}
    </StackScreen>
  );
}
