import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoopButton, PlayButton, Scrubber, SpeedButton } from '@/src/components/shared/audio';
import { IconButton } from '@/src/components/ui';
import type { VideoController, VideoState } from '@/src/services/video/VideoController';
import { type FamilyName, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/src/theme';

type Props = {
  state: VideoState;
  controller: VideoController;
  durationSec: number;
  family: FamilyName;
  onFullScreen: () => void;
};

const SPEED_OPTIONS = [
  { value: 0.25, label: '0.25× (very slow)' },
  { value: 0.5, label: '0.5× (slow motion)' },
  { value: 1, label: '1× (normal)' },
];

export function VideoControls({
  state,
  controller,
  durationSec,
  family,
  onFullScreen,
}: Props): ReactElement {
  const buttonStyle = [styles.button, { backgroundColor: useTheme().families[family].shade }];
  const { status, speed, loop } = state;
  return (
    <View style={styles.controls}>
      <Scrubber
        position={controller.position}
        durationSec={durationSec}
        family={family}
        onSeek={controller.seek}
      />
      <View style={styles.row}>
        <PlayButton
          status={status}
          title="video"
          variant="inverse"
          family={family}
          size={48}
          onPress={controller.toggle}
          style={styles.playButton}
        />
        <SpeedButton
          value={speed}
          options={SPEED_OPTIONS}
          onChange={(value) => controller.configure({ speed: value })}
          style={buttonStyle}
        />
        <LoopButton
          value={loop}
          onChange={(value) => controller.configure({ loop: value })}
          style={buttonStyle}
        />
        <IconButton
          icon="fullscreen"
          label="Full screen"
          variant="shade"
          family={family}
          disabled={!state.player}
          onPress={onFullScreen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  playButton: { marginRight: 'auto' },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
