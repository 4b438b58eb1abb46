import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CompactWaveform,
  LabeledWaveform,
  PlayButton,
  usePlaybackErrorMessage,
} from '@/src/components/shared/audio';
import { Text } from '@/src/components/ui';
import type { AuscultationSite, Category } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { spacing, textStyles, useIsLargeText, useIsWideLayout } from '@/src/theme';

type Props = {
  playback: Playback;
  clip: Clip;
  site: AuscultationSite;
  category: Category;
  /** Names what is heard. Without it the player names only the site, and labels nothing. */
  soundTitle: string | undefined;
};

const WAVEFORM_HEIGHTS = { phone: 76, wide: 120 };
const UNLABELED_HEIGHT = 44;

export function SitePlayer({ playback, clip, site, category, soundTitle }: Props): ReactElement {
  const hasFailed = playback.status === 'error';
  const errorMessage = usePlaybackErrorMessage();
  const waveform = useWaveform(clip.waveformUrl, hasFailed);
  const isWide = useIsWideLayout();
  const height = isWide ? WAVEFORM_HEIGHTS.wide : WAVEFORM_HEIGHTS.phone;
  const isLargeText = useIsLargeText();
  // A constant height keeps the manikin still while the stethoscope moves between sites.
  // The arteries have the longest landmarks.
  const lineCount = category === 'bruit' && !isWide ? 3 : 2;
  const waveformProps = { waveform, category, position: playback.position, height };
  const location = soundTitle ? `${site.shortName} · ${site.landmark}` : site.landmark;
  return (
    <>
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="bodyStrong">{soundTitle ?? site.shortName}</Text>
        <Text
          variant="caption"
          tone={hasFailed ? 'error' : 'secondary'}
          numberOfLines={isLargeText ? undefined : lineCount}
          style={{ minHeight: lineCount * textStyles.caption.lineHeight }}
        >
          {hasFailed ? errorMessage : location}
        </Text>
      </View>
      <View style={styles.transport}>
        <PlayButton
          status={playback.status}
          family={category}
          size={52}
          onPress={() => playback.toggle(clip)}
        />
        <View style={styles.waveform}>
          {soundTitle ? (
            <LabeledWaveform variant="tint" isDense {...waveformProps} />
          ) : (
            <CompactWaveform {...waveformProps} height={UNLABELED_HEIGHT} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },

  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  waveform: { flex: 1 },
});
