import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card, Text } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { type FamilyName, spacing } from '@/src/theme';

import { CompactWaveform } from './CompactWaveform';
import { LabeledWaveform } from './LabeledWaveform';
import { PlaybackError } from './PlaybackError';
import { PlayButton } from './PlayButton';
import { PositionBar } from './PositionBar';

export type ClipPlayerProps = {
  clip: Clip;
  title?: string;
  detail?: string;
  /** Sets the waveform's time scale and the default `family`. */
  category?: Category;
  family?: FamilyName;
  /** `hidden` shows a plain position bar, for a question that is not answered yet. */
  waveform?: 'labeled' | 'compact' | 'hidden';
  loop?: boolean;
  autoPlay?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A card that plays one clip. */
export function ClipPlayer({
  clip,
  title,
  detail,
  category,
  family = category ?? 'brand',
  waveform: waveformStyle = 'compact',
  loop = true,
  autoPlay,
  style,
}: ClipPlayerProps): ReactElement {
  const { status, position, durationSec, play, toggle, stop } = usePlayback({ loop });
  const { audioUrl, soundId } = clip;
  const waveformUrl = waveformStyle === 'hidden' ? undefined : clip.waveformUrl;
  const waveform = useWaveform(waveformUrl, status === 'error');

  useEffect(() => {
    if (autoPlay) play({ audioUrl, soundId });
    return stop;
  }, [audioUrl, soundId, autoPlay, play, stop]);

  const waveformProps = { waveform, position, category: category ?? 'cardiac' };
  const trace = !waveformUrl ? (
    <PositionBar position={position} durationSec={durationSec} family={family} />
  ) : waveformStyle === 'labeled' ? (
    <LabeledWaveform {...waveformProps} variant="tint" height={120} />
  ) : (
    <CompactWaveform {...waveformProps} tone={family} height={44} />
  );

  return (
    <Card style={style}>
      <View style={styles.row}>
        <PlayButton
          status={status}
          title={title ?? 'sound'}
          family={family}
          size={52}
          onPress={() => toggle(clip)}
        />
        <View style={styles.content}>
          {!title && !waveformUrl && (
            <Text variant="label" tone="secondary" aria-hidden>
              {status === 'playing' ? 'Playing' : 'Press play to listen'}
            </Text>
          )}
          {title ? <Text variant="bodyStrong">{title}</Text> : trace}
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {title ? trace : null}
      {status === 'error' && <PlaybackError />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
