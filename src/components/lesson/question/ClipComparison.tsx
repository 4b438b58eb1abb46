import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactWaveform, usePlaybackErrorMessage } from '@/src/components/audio';
import { Card, Icon, Text } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import { type Playback, usePlayback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { radii, spacing } from '@/src/theme';

export type ComparedClip = { clip: Clip; category: Category };

type Props = { correct: ComparedClip; chosen: ComparedClip };

type TileProps = ComparedClip & { label: string; playback: Playback };

function ClipTile({ clip, category, label, playback }: TileProps): ReactElement {
  const waveform = useWaveform(clip.waveformUrl);
  const isCurrent = playback.clip?.audioUrl === clip.audioUrl;
  const isActive = isCurrent && (playback.status === 'playing' || playback.status === 'loading');
  return (
    <Card
      family={category}
      aria-label={`${isActive ? 'Pause' : 'Play'} ${label.toLowerCase()}`}
      onPress={() => playback.toggle(clip)}
      style={styles.tile}
    >
      <View style={styles.tileTitle}>
        <Icon name={isActive ? 'pause' : 'play'} size={18} tone={category} />
        <Text variant="captionStrong" tone={category} style={styles.tileLabel}>
          {label}
        </Text>
      </View>
      <CompactWaveform
        waveform={waveform}
        category={category}
        position={isCurrent ? playback.position : undefined}
      />
    </Card>
  );
}

/** The correct and the chosen sound side by side, on one player. */
export function ClipComparison({ correct, chosen }: Props): ReactElement {
  const playback = usePlayback({ loop: true });
  const errorMessage = usePlaybackErrorMessage();
  return (
    <>
      <View style={styles.tiles}>
        <ClipTile {...correct} label="Correct answer" playback={playback} />
        <ClipTile {...chosen} label="Your answer" playback={playback} />
      </View>
      {playback.status === 'error' && (
        <Text variant="caption" tone="error" role="alert">
          {errorMessage}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  tileTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
  tileLabel: { flexShrink: 1 },
});
