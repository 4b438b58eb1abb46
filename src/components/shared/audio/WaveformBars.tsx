import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

type Props = {
  /** From 0 to 1, one per bar. */
  levels: number[];
  width: number;
  height: number;
  color: string;
};

const BAR_WIDTH_FRACTION = 0.56;

export function WaveformBars({ levels, width, height, color }: Props): ReactElement {
  const pitch = width / Math.max(1, levels.length);
  const barWidth = pitch * BAR_WIDTH_FRACTION;
  const path = levels
    .map((level, index) => {
      const length = Math.max(0.1, level * (height - barWidth));
      return `M${((index + 0.5) * pitch).toFixed(2)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={path} stroke={color} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );
}
