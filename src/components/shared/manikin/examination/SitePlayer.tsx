import maxBy from 'lodash/maxBy';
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
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { Playback } from '@/src/hooks/usePlayback';
import { useWaveform } from '@/src/hooks/useWaveform';
import { MIN_TOUCH_SIZE, spacing, useIsWideLayout } from '@/src/theme';

import { useIsShortLayout } from '../useIsShortLayout';
import { SiteCaption } from './SiteCaption';

type Props = {
  playback: Playback;
  clip: Clip;
  site: AuscultationSite;
  /** The player reserves room for the longest landmark of these. */
  framedSites: AuscultationSite[];
  category: Category;
  /** Names what is heard. Without it the player names only the site, and labels nothing. */
  soundTitle: string | undefined;
};

const WAVEFORM_HEIGHTS = { phone: 84, wide: 120 };
const UNLABELED_HEIGHT = 44;

export function SitePlayer({
  playback,
  clip,
  site,
  framedSites,
  category,
  soundTitle,
}: Props): ReactElement {
  const hasFailed = playback.status === 'error';
  const errorMessage = usePlaybackErrorMessage();
  const isOnline = useIsOnline();
  const waveform = useWaveform(clip.waveformUrl, hasFailed);
  const isWide = useIsWideLayout();
  const height = isWide ? WAVEFORM_HEIGHTS.wide : WAVEFORM_HEIGHTS.phone;
  const isShort = useIsShortLayout();
  const waveformProps = { waveform, category, position: playback.position, height };
  const describeSite = ({ shortName, landmark }: AuscultationSite): string =>
    soundTitle ? `${shortName} · ${landmark}` : landmark;
  const title = soundTitle ?? site.shortName;
  const caption = hasFailed ? errorMessage : describeSite(site);
  return (
    <>
      {/* Without a label, iOS would also read the caption's hidden spacer. */}
      <View
        accessible
        role="group"
        aria-label={`${title}. ${caption}`}
        aria-live="polite"
        style={styles.text}
      >
        <Text variant="bodyStrong">{title}</Text>
        <SiteCaption
          text={caption}
          longestText={maxBy(framedSites.map(describeSite), 'length') ?? ''}
          tone={hasFailed && isOnline ? 'error' : 'secondary'}
        />
      </View>
      <View style={styles.transport}>
        <PlayButton
          status={playback.status}
          family={category}
          size={isShort ? MIN_TOUCH_SIZE : 52}
          onPress={() => playback.toggle(clip)}
        />
        <View style={styles.waveform}>
          {soundTitle && !isShort ? (
            <LabeledWaveform
              variant="tint"
              isDense
              hidesBreaths={category === 'cardiac'}
              {...waveformProps}
            />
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
