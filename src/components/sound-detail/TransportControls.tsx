import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/src/components/audio';
import { Icon, OptionSheet, Text, Touchable } from '@/src/components/ui';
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
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);
  const buttonStyle = [styles.sideButton, { backgroundColor: useTheme().families[family].shade }];
  const { speed, loop } = settings;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Speed, ${speed}×`}
        onPress={() => setIsSpeedSheetOpen(true)}
        style={buttonStyle}
      >
        <Text variant="label" tone="onSolid" maxFontSizeMultiplier={1.2}>
          {speed}×
        </Text>
      </Touchable>
      <PlayButton status={status} variant="inverse" family={family} size={72} onPress={onToggle} />
      <Touchable
        role="switch"
        aria-label="Loop"
        aria-checked={loop}
        onPress={() => onSettingsChange({ speed, loop: !loop })}
        style={buttonStyle}
      >
        <Icon name={loop ? 'repeat' : 'repeat-off'} tone="onSolid" />
      </Touchable>
      <OptionSheet
        visible={isSpeedSheetOpen}
        onClose={() => setIsSpeedSheetOpen(false)}
        label="Speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(value) => onSettingsChange({ loop, speed: value })}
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
