import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompactWaveform, PlayButton, PlaybackError } from '@/src/components/shared/audio';
import { SoundDownloadButton } from '@/src/components/shared/downloads/SoundDownloadButton';
import { Icon, ListRow, RowGroupItem } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import { selectHeardSoundIds } from '@/src/data/sounds/listeningSlice';
import { sourceNames } from '@/src/data/sounds/soundNames';
import type { Playback } from '@/src/hooks/usePlayback';
import { useAppSelector } from '@/src/hooks/useStore';
import { useWaveform } from '@/src/hooks/useWaveform';
import { joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

type Props = Pick<Playback, 'status' | 'position' | 'toggle'> & {
  sound: Sound;
  isFirst: boolean;
  isLast: boolean;
  location: string | undefined;
  isLocked: boolean;
};

function RowWaveform({ sound, position }: Pick<Props, 'sound' | 'position'>): ReactElement {
  return (
    <CompactWaveform
      waveform={useWaveform(sound.waveformUrl)}
      category={sound.category}
      position={position}
      height={28}
      style={styles.waveform}
    />
  );
}

export function SoundRow({
  sound,
  isFirst,
  isLast,
  location,
  isLocked,
  status,
  position,
  toggle,
}: Props): ReactElement {
  const isHeard = useAppSelector((state) => selectHeardSoundIds(state).includes(sound.id));
  const detail = joinDetails([sound.siteIds.length > 0 && location, sourceNames[sound.source]]);
  const openSound = (): void => router.push(isLocked ? '/paywall' : `/sounds/${sound.id}`);
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="sound-row"
        title={sound.title}
        detail={detail}
        accessibilityLabel={[sound.title, detail, isHeard && 'heard', isLocked && 'locked']
          .filter(Boolean)
          .join(', ')}
        onPress={openSound}
        leadingAction={
          <PlayButton
            status={status}
            title={sound.title}
            variant={status === 'playing' ? 'primary' : 'secondary'}
            family={sound.category}
            onPress={isLocked ? openSound : () => toggle(getClip(sound))}
          />
        }
        trailing={
          isLocked ? (
            <Icon name="lock-outline" size={22} tone="secondary" />
          ) : (
            isHeard && <Icon name="check-circle" size={22} tone="success" />
          )
        }
        trailingAction={!isLocked && <SoundDownloadButton sound={sound} />}
      >
        {status === 'playing' && <RowWaveform sound={sound} position={position} />}
        {status === 'error' && <PlaybackError />}
      </ListRow>
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  waveform: { marginTop: spacing.xs },
});
