import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/data/errorMessages';
import { cacheMedia } from '@/src/data/media/mediaCache';
import { markVideoWatched } from '@/src/data/videos/videoLibrarySlice';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useAppDispatch } from '@/src/hooks/useStore';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';

import { PlayerCard } from './PlayerCard';
import { PlayerSkeleton } from './PlayerSkeleton';
import { VideoNotice } from './VideoNotice';

type Props = { videoId: string; isStandalone?: boolean };

/** Plays a video of the library. The file is small, so it is cached whole and replays offline. */
export function VideoPlayer({ videoId, isStandalone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { videos, status, error, refetch } = useVideoCatalog();
  const isLocked = useIsContentLocked();
  const video = videos.find(({ id }) => id === videoId);

  if (status === 'loading') return <PlayerSkeleton />;
  if (status === 'error') {
    return (
      <VideoNotice
        icon="alert-circle-outline"
        title="This video didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!video) {
    return (
      <VideoNotice
        icon="video-off-outline"
        title="Video not found"
        message="It may have been removed. The Learn tab lists every video."
      />
    );
  }
  if (isLocked(video)) {
    return (
      <VideoNotice
        icon="lock-outline"
        title="This is a Premium video"
        message="Subscribe, join a class or enter a license code to watch it."
        posterUrl={video.posterUrl}
        action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
      />
    );
  }
  return (
    <PlayerCard
      key={video.url}
      title={video.title}
      posterUrl={video.posterUrl}
      aspectRatio={video.aspectRatio}
      durationSec={video.durationSec}
      family={video.category}
      isStandalone={isStandalone}
      loop={video.kind === 'echo'}
      isSilentPreview={video.source === 'real'}
      getUri={() => dispatch(cacheMedia(video.url))}
      onWatched={() => dispatch(markVideoWatched(video.id, video.title))}
    />
  );
}
