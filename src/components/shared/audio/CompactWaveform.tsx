import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { type Tone, useForegroundColor, useLayoutWidth } from '@/src/components/ui';
import type { Category, Waveform } from '@/src/data/api';

import { useWaveformWindow } from './useWaveformWindow';
import { WaveformTrace } from './WaveformTrace';

type Props = {
  waveform: Waveform | undefined;
  /** Sets the time scale and the default `tone`. */
  category: Category;
  position?: SharedValue<number>;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

const MIN_ZOOMED_OUT_WIDTH = 200;

/** A decorative waveform without labels. */
export function CompactWaveform({
  waveform,
  category,
  position,
  tone = category,
  height = 36,
  style,
}: Props): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const color = useForegroundColor(tone);
  const timeWindow = useWaveformWindow(
    waveform,
    category,
    position,
    width < MIN_ZOOMED_OUT_WIDTH ? 1 : 1.75,
  );
  return (
    <View aria-hidden onLayout={handleLayout} style={style}>
      <WaveformTrace
        waveform={waveform}
        timeWindow={timeWindow}
        position={position}
        width={width}
        height={height}
        color={color}
      />
    </View>
  );
}
