import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CompactWaveform,
  LabeledWaveform,
  PlayButton,
  usePlaybackErrorMessage,
} from '@/src/components/audio';
import { Text } from '@/src/components/ui';
import type { AuscultationSite, Category } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { spacing, textStyles, useIsWideLayout } from '@/src/theme';

type Props = {
  playback: Playback;
  clip: Clip;
  site: AuscultationSite;
  category: Category;
  /** Names what is heard. Without it the player names only the site, and labels nothing. */
  soundTitle: string | undefined;
};

const WAVEFORM_HEIGHTS = { phone: 84, wide: 132 };

export function SitePlayer({ playback, clip, site, category, soundTitle }: Props): ReactElement {
  const hasFailed = playback.status === 'error';
  const errorMessage = usePlaybackErrorMessage();
  const waveform = useWaveform(clip.waveformUrl, hasFailed);
  const height = useIsWideLayout() ? WAVEFORM_HEIGHTS.wide : WAVEFORM_HEIGHTS.phone;
  const waveformProps = { waveform, category, position: playback.position, height };
  const location = soundTitle ? `${site.shortName} · ${site.landmark}` : site.landmark;
  return (
    <>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.text}>
          <Text variant="bodyStrong">{soundTitle ?? site.shortName}</Text>
          <Text
            variant="caption"
            tone={hasFailed ? 'error' : 'secondary'}
            numberOfLines={2}
            style={styles.caption}
          >
            {hasFailed ? errorMessage : location}
          </Text>
        </View>
        <PlayButton
          status={playback.status}
          family={category}
          size={52}
          onPress={() => playback.toggle(clip)}
        />
      </View>
      {soundTitle ? (
        <LabeledWaveform variant="tint" {...waveformProps} />
      ) : (
        <CompactWaveform {...waveformProps} height={height * 0.6} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingLeft: spacing.xs },
  // A constant height keeps the manikin still while the stethoscope moves between sites.
  caption: { minHeight: 2 * textStyles.caption.lineHeight },
});
