import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getClipLocation,
  LabeledWaveform,
  Scrubber,
  usePlaybackErrorMessage,
} from '@/src/components/shared/audio';
import { getRateControl } from '@/src/components/shared/sounds/clipOptions';
import { Banner, Text } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { type ClipParameters, getClip, resolveClipParameters } from '@/src/data/sounds/clip';
import { maneuverNames, sourceNames } from '@/src/data/sounds/soundNames';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useWaveform } from '@/src/hooks/useWaveform';
import { joinDetails } from '@/src/services/formatText';
import { categoryNames, radii, spacing, useTheme } from '@/src/theme';

import { ClipControls } from './ClipControls';
import { TransportControls } from './TransportControls';

type Props = { sound: Sound; waveformHeight?: number };

/** A longer title would take three lines at 320 pt, and push the controls off the screen. */
const MAX_LARGE_TITLE_LENGTH = 24;
const DEFAULT_WAVEFORM_HEIGHT = 168;

/** The player of Sound Detail, drawn on the category's solid color. */
export function SoundPlayer({
  sound,
  waveformHeight = DEFAULT_WAVEFORM_HEIGHT,
}: Props): ReactElement {
  const { sitesById } = useSoundCatalog();
  const [settings, setSettings] = useState({ loop: true, speed: 1 });
  const [chosenParameters, setChosenParameters] = useState<ClipParameters>({});
  const { status, position, durationSec, select, toggle, play, seek } = usePlayback(settings);
  const errorMessage = usePlaybackErrorMessage();
  const isOnline = useIsOnline();
  const backgroundColor = useTheme().families[sound.category].shade;

  const parameters = resolveClipParameters(sound, chosenParameters);
  const clip = getClip(sound, parameters);
  const { audioUrl, soundId } = clip;
  const waveform = useWaveform(clip.waveformUrl, status === 'error');
  useEffect(
    () => select({ audioUrl, soundId }, { keepPosition: true }),
    [select, audioUrl, soundId],
  );

  const rate = getRateControl(sound);
  const subtitle = joinDetails([
    getClipLocation(sound, sitesById, parameters),
    // A maneuver changes the rate by an amount that only the server knows.
    parameters.maneuver
      ? maneuverNames[parameters.maneuver]
      : rate && `${parameters[rate.parameter]} ${rate.unit}`,
    sound.recording?.patient,
  ]);
  const errorProps =
    audioUrl === sound.audioUrl
      ? { message: errorMessage, action: { label: 'Retry', onPress: () => play(clip) } }
      : {
          // A download holds the default clip only, so the sound itself may be on the device.
          message: isOnline ? errorMessage : 'Go online to hear it with these settings.',
          action: { label: 'Reset', onPress: () => setChosenParameters({}) },
        };

  return (
    <View style={styles.player}>
      <View>
        <Text variant="overline" tone="onSolidSecondary" align="center">
          {joinDetails([categoryNames[sound.category], sourceNames[sound.source]])}
        </Text>
        <Text
          variant={sound.title.length > MAX_LARGE_TITLE_LENGTH ? 'titleSmall' : 'title'}
          tone="onSolid"
          align="center"
          role="heading"
          aria-level={1}
        >
          {sound.title}
        </Text>
        <Text tone="onSolid" align="center" aria-live="polite">
          {subtitle}
        </Text>
      </View>
      <View>
        {status === 'error' ? (
          <View style={[styles.errorPanel, { minHeight: waveformHeight, backgroundColor }]}>
            <Banner family="error" {...errorProps} />
          </View>
        ) : (
          <LabeledWaveform
            waveform={waveform}
            category={sound.category}
            position={position}
            height={waveformHeight}
          />
        )}
        <Scrubber
          position={position}
          durationSec={durationSec || sound.durationSec}
          family={sound.category}
          onSeek={seek}
        />
        <TransportControls
          family={sound.category}
          status={status}
          onToggle={() => toggle(clip)}
          settings={settings}
          onSettingsChange={setSettings}
        />
      </View>
      <ClipControls
        sound={sound}
        parameters={parameters}
        onChange={(changes) => setChosenParameters({ ...chosenParameters, ...changes })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.lg },
  // It takes the waveform's space, so that the controls do not move.
  errorPanel: { justifyContent: 'center', padding: spacing.md, borderRadius: radii.card },
});
