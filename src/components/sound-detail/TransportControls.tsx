import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoopButton, PlayButton, SpeedButton } from '@/src/components/shared/audio';
import type { PlaybackSettings, PlaybackStatus } from '@/src/services/audio/PlaybackController';
import { type FamilyName, radii, useTheme } from '@/src/theme';

type Props = {
  family: FamilyName;
  status: PlaybackStatus;
  onToggle: () => void;
  settings: PlaybackSettings;
  onSettingsChange: (settings: PlaybackSettings) => void;
};

const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5].map((value) => ({ value, label: `${value}×` }));

export function TransportControls({
  family,
  status,
  onToggle,
  settings,
  onSettingsChange,
}: Props): ReactElement {
  const buttonStyle = [styles.sideButton, { backgroundColor: useTheme().families[family].shade }];
  const { speed, loop } = settings;
  return (
    <View style={styles.row}>
      <SpeedButton
        value={speed}
        options={SPEED_OPTIONS}
        onChange={(value) => onSettingsChange({ loop, speed: value })}
        style={buttonStyle}
      />
      <PlayButton status={status} variant="inverse" family={family} size={72} onPress={onToggle} />
      <LoopButton
        value={loop}
        onChange={(value) => onSettingsChange({ speed, loop: value })}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  sideButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
