import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatClockTime } from '@/src/components/shared/audio';
import { Icon, ListRow, Text } from '@/src/components/ui';
import type { Video } from '@/src/data/api';
import { selectWatchedVideoIds } from '@/src/data/videos/videoLibrarySlice';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useAppSelector } from '@/src/hooks/useStore';
import { joinDetails } from '@/src/services/formatText';
import { radii, spacing, useIsLargeText, useTheme } from '@/src/theme';

import { describeVideo } from './describeVideo';
import { VideoPoster } from './VideoPoster';

type Props = {
  video: Video;
  /** Shows the summary instead of the kind, for a list whose heading already gives the kind. */
  showsSummary?: boolean;
};

const MAX_THUMBNAIL_WIDTH = 112;
const THUMBNAIL_WINDOW_FRACTION = 0.25;

function describeDuration({ source, durationSec }: Video): string {
  return source === 'real' ? 'Loop' : formatClockTime(durationSec);
}

function Thumbnail({ video }: Pick<Props, 'video'>): ReactElement {
  const { colors, families } = useTheme();
  const backgroundColor = video.posterUrl ? colors.videoBackground : families[video.category].tint;
  const width = Math.min(
    MAX_THUMBNAIL_WIDTH,
    useWindowDimensions().width * THUMBNAIL_WINDOW_FRACTION,
  );
  return (
    <View style={[styles.thumbnail, { width, backgroundColor }]}>
      {video.posterUrl ? (
        <VideoPoster url={video.posterUrl} contentFit="cover" />
      ) : (
        <Icon name="heart-pulse" size={28} tone={video.category} />
      )}
      <View style={[styles.duration, { backgroundColor: colors.videoBackground }]}>
        <Text variant="captionStrong" tone="onSolid" tabular allowFontScaling={false}>
          {describeDuration(video)}
        </Text>
      </View>
    </View>
  );
}

export function VideoRow({ video, showsSummary }: Props): ReactElement {
  const isLocked = useIsContentLocked()(video);
  const isWatched = useAppSelector((state) => selectWatchedVideoIds(state).includes(video.id));
  const isLargeText = useIsLargeText();
  const detail = describeVideo(video);
  const labelParts = [video.title, detail, isWatched && 'watched', isLocked && 'locked'];
  return (
    <ListRow
      testID="video-row"
      title={video.title}
      detail={joinDetails([!showsSummary && detail, isLargeText && describeDuration(video)])}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={!isLargeText && <Thumbnail video={video} />}
      trailing={
        isLocked ? (
          <Icon name="lock-outline" size={22} tone="secondary" />
        ) : (
          isWatched && <Icon name="check-circle" size={22} tone="success" />
        )
      }
      hidesChevron={!isLargeText}
      onPress={() => router.push(isLocked ? '/paywall' : `/videos/${video.id}`)}
    >
      {showsSummary && (
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {video.summary}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs + 2,
    borderTopLeftRadius: radii.small,
  },
});
