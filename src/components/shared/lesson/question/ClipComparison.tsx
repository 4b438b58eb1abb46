import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CompactWaveform, PlaybackError } from '@/src/components/shared/audio';
import { Card, Icon, Text } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import { type Playback, usePlayback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { radii, spacing } from '@/src/theme';

export type ComparedClip = { clip: Clip; category: Category };

type Props = { correct: ComparedClip; chosen: ComparedClip };

type TileProps = ComparedClip & { label: string; playback: Playback };

/** Fits the longer label on one line. Narrower tiles stack. */
const MIN_TILE_WIDTH = 140;

function ClipTile({ clip, category, label, playback }: TileProps): ReactElement {
  const waveform = useWaveform(clip.waveformUrl);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const isCurrent = playback.clip?.audioUrl === clip.audioUrl;
  const isActive = isCurrent && (playback.status === 'playing' || playback.status === 'loading');
  return (
    <Card
      family={category}
      aria-label={`${isActive ? 'Pause' : 'Play'} ${label.toLowerCase()}`}
      onPress={() => playback.toggle(clip)}
      style={[styles.tile, { flexBasis }]}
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

/** The correct and the chosen sound, on one player. */
export function ClipComparison({ correct, chosen }: Props): ReactElement {
  const playback = usePlayback({ loop: true });
  return (
    <>
      <View style={styles.tiles}>
        <ClipTile {...correct} label="Correct answer" playback={playback} />
        <ClipTile {...chosen} label="Your answer" playback={playback} />
      </View>
      {playback.status === 'error' && <PlaybackError />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  tileTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
  tileLabel: { flexShrink: 1 },
});
