import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Waveform } from '@/src/data/api';

import { WaveformBars } from './WaveformBars';
import { computeBarLevels, type TimeWindow } from './waveformGeometry';

type Props = {
  waveform: Waveform | undefined;
  timeWindow: TimeWindow;
  position: SharedValue<number> | undefined;
  width: number;
  height: number;
  color: string;
  hasCursor?: boolean;
};

const BAR_PITCH = 3;
const UNPLAYED_OPACITY = 0.45;

/** One window of a waveform, with its played part in full color. Without data it is a faint line. */
export function WaveformTrace({
  waveform,
  timeWindow,
  position,
  width,
  height,
  color,
  hasCursor,
}: Props): ReactElement {
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = waveform
    ? computeBarLevels(waveform, timeWindow, barCount)
    : Array<number>(barCount).fill(0);
  const bars = <WaveformBars levels={levels} width={width} height={height} color={color} />;

  const { startSec, durationSec } = timeWindow;
  // Before playback starts, the whole trace is in full color.
  const playedWidth = useDerivedValue(() =>
    position?.get() ? clamp((position.get() - startSec) / durationSec, 0, 1) * width : width,
  );
  // Opposite translations reveal the played part without a layout pass.
  const maskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playedWidth.get() - width }],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - playedWidth.get() }],
  }));
  const cursorStyle = useAnimatedStyle(() => ({
    opacity: position?.get() ? 1 : 0,
    transform: [{ translateX: playedWidth.get() }],
  }));

  return (
    <View style={[{ height }, !waveform && styles.placeholder]}>
      <View style={styles.unplayed}>{bars}</View>
      <Animated.View style={[styles.mask, maskStyle]}>
        <Animated.View style={playedStyle}>{bars}</Animated.View>
      </Animated.View>
      {hasCursor && (
        <Animated.View style={[styles.cursor, { backgroundColor: color }, cursorStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { opacity: 0.25 },
  unplayed: { position: 'absolute', opacity: UNPLAYED_OPACITY },
  mask: { position: 'absolute', overflow: 'hidden' },
  cursor: { position: 'absolute', top: -2, bottom: -2, left: -1, width: 2, borderRadius: 1 },
});
