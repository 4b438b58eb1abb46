import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getClipLocation,
  LabeledWaveform,
  PlayButton,
  usePlaybackErrorMessage,
} from '@/src/components/shared/audio';
import { Card, Text } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import { sourceNames } from '@/src/data/sounds/soundNames';
import type { Playback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useWaveform } from '@/src/hooks/useWaveform';
import { joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

type Props = { sound: Sound; playback: Playback };

export function ComparedSoundCard({ sound, playback }: Props): ReactElement {
  const { sitesById } = useSoundCatalog();
  const errorMessage = usePlaybackErrorMessage();
  const isCurrent = playback.clip?.soundId === sound.id;
  const status = isCurrent ? playback.status : 'idle';
  const waveform = useWaveform(sound.waveformUrl, status === 'error');
  const tone = isCurrent ? 'onSolid' : 'primary';
  return (
    <Card family={isCurrent ? sound.category : undefined} solid>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="bodyStrong" tone={tone} role="heading" aria-level={2}>
            {sound.title}
          </Text>
          <Text variant="caption" tone={isCurrent ? 'onSolidSecondary' : 'secondary'}>
            {joinDetails([getClipLocation(sound, sitesById), sourceNames[sound.source]])}
          </Text>
        </View>
        <PlayButton
          status={status}
          title={sound.title}
          variant={isCurrent ? 'inverse' : 'primary'}
          family={sound.category}
          onPress={() => playback.toggle(getClip(sound))}
        />
      </View>
      <LabeledWaveform
        waveform={waveform}
        category={sound.category}
        position={isCurrent ? playback.position : undefined}
        variant={isCurrent ? 'shade' : 'tint'}
        height={104}
        isDense
      />
      <Text variant="caption" tone={tone} role={status === 'error' ? 'alert' : undefined}>
        {status === 'error' ? errorMessage : sound.listenFor}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
