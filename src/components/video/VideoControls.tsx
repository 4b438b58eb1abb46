import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton, Scrubber } from '@/src/components/audio';
import { Icon, IconButton, OptionSheet, Text, Touchable } from '@/src/components/ui';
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
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);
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
        <Touchable
          aria-label={`Speed, ${speed}×`}
          onPress={() => setIsSpeedSheetOpen(true)}
          style={buttonStyle}
        >
          <Text variant="label" tone="onSolid" maxFontSizeMultiplier={1.4}>
            {speed}×
          </Text>
        </Touchable>
        <Touchable
          role="switch"
          aria-label="Loop"
          aria-checked={loop}
          onPress={() => controller.configure({ loop: !loop })}
          style={buttonStyle}
        >
          <Icon name={loop ? 'repeat' : 'repeat-off'} tone="onSolid" />
        </Touchable>
        <IconButton
          icon="fullscreen"
          label="Full screen"
          variant="shade"
          family={family}
          disabled={!state.player}
          onPress={onFullScreen}
        />
      </View>
      <OptionSheet
        visible={isSpeedSheetOpen}
        onClose={() => setIsSpeedSheetOpen(false)}
        label="Speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(value) => controller.configure({ speed: value })}
      />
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
