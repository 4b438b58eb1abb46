import { VideoView } from 'expo-video';
import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { VideoOptions } from '@/src/services/video/VideoController';
import { type FamilyName, radii, useTheme } from '@/src/theme';

import { useVideoController } from './useVideoController';
import { VideoControls } from './VideoControls';
import { VideoNotice } from './VideoNotice';
import { VideoPoster } from './VideoPoster';

type Props = VideoOptions & {
  title: string;
  posterUrl?: string | null;
  aspectRatio?: number;
  /** Shown until the file reports its own. */
  durationSec?: number;
  family?: FamilyName;
  /** Selects the `standalone` height fraction. */
  isStandalone?: boolean;
};

/** Leaves room for the controls on a wide, short window, and for a lesson step's text and footer. */
const MAX_WINDOW_HEIGHT_FRACTIONS = { standalone: 0.6, embedded: 0.4 };

/** The picture and its controls. To play another video, give it another `key`. */
export function PlayerCard({
  title,
  posterUrl,
  aspectRatio = 16 / 9,
  durationSec = 0,
  family = 'brand',
  isStandalone,
  ...options
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const [state, controller] = useVideoController(options);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const viewRef = useRef<VideoView>(null);
  const isOnline = useIsOnline();
  const maxHeight =
    useWindowDimensions().height *
    MAX_WINDOW_HEIGHT_FRACTIONS[isStandalone ? 'standalone' : 'embedded'];

  if (state.status === 'error') {
    return isOnline ? (
      <VideoNotice
        icon="alert-circle-outline"
        title="This video didn’t load"
        message="Check your connection and try again."
        posterUrl={posterUrl}
        action={{ label: 'Retry', onPress: controller.load }}
      />
    ) : (
      <VideoNotice
        icon="cloud-off-outline"
        title="This needs a connection"
        message="This video will load when you’re back online."
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={`Video: ${title}`}
      style={[
        styles.card,
        { backgroundColor: families[family].solid, boxShadow: `0 0 0 1px ${colors.border}` },
      ]}
    >
      <View
        style={[
          styles.picture,
          { aspectRatio, maxHeight, backgroundColor: colors.videoBackground },
        ]}
      >
        {state.player && (
          <VideoView
            ref={viewRef}
            player={state.player}
            contentFit="contain"
            playsInline
            nativeControls={isFullScreen}
            fullscreenOptions={{ enable: true, orientation: 'landscape' }}
            // Android's default surface ignores the card's rounded corners.
            surfaceType="textureView"
            allowsVideoFrameAnalysis={false}
            onFullscreenEnter={() => setIsFullScreen(true)}
            onFullscreenExit={() => setIsFullScreen(false)}
            style={styles.video}
          />
        )}
        {posterUrl && !state.hasStarted && <VideoPoster url={posterUrl} />}
        {/* A shortcut for the play button, which remains the accessible control. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={controller.toggle}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <VideoControls
        state={state}
        controller={controller}
        durationSec={state.durationSec || durationSec}
        family={family}
        onFullScreen={() => void viewRef.current?.enterFullscreen()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  picture: { width: '100%' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
