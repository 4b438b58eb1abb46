import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { textStyles, themes, useTheme } from '@/src/theme';

const WIDTH = 342;
const HEIGHT = 84;
const AXIS_Y = 52;
const LABEL_Y = 12;
const BAR_SPACING = 4.5;

/** One normal beat and one with an ejection murmur, in view box units. */
const SOUNDS = [
  { label: 'S1', x: 22, width: 6, amplitude: 29 },
  { label: 'S2', x: 94, width: 4.5, amplitude: 23 },
  { label: 'S1', x: 193, width: 6, amplitude: 29 },
  { label: 'Murmur', x: 238, width: 21, amplitude: 19 },
  { label: 'S2', x: 283, width: 4.5, amplitude: 23 },
];

const BARS = range(BAR_SPACING / 2, WIDTH, BAR_SPACING)
  .map((x, index) => {
    const envelope = sumBy(
      SOUNDS,
      (sound) => sound.amplitude * Math.exp(-(((x - sound.x) / sound.width) ** 2)),
    );
    const halfHeight = envelope * (0.9 + 0.12 * Math.sin(index * 2.3));
    return `M${x} ${AXIS_Y - halfHeight}v${2 * halfHeight + 0.1}`;
  })
  .join('');

/** A decorative phonocardiogram, for the brand's solid color. */
export function HeartbeatIllustration(): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = textStyles.micro;
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}
    >
      <Path
        d={BARS}
        stroke={themes.dark.families.brand.foreground}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {SOUNDS.map(({ label, x }) => (
        <SvgText
          key={x}
          x={x}
          y={LABEL_Y}
          fill={colors.onSolid}
          fontFamily={fontFamily}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </Svg>
  );
}
