import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/src/theme';

type Props = { size?: number };

/** The app icon: a stethoscope bell seen face on, crossed by a heartbeat trace. */
export function BrandMark({ size = 72 }: Props): ReactElement {
  const { colors, families } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" role="img" aria-label="Bellside">
      <Rect width={100} height={100} rx={23} fill={families.brand.solid} />
      <Circle cx={50} cy={50} r={33} fill="none" stroke={colors.onSolid} strokeWidth={4} />
      <Circle cx={50} cy={50} r={27} fill={colors.onSolid} />
      <Path
        d="M22 51H37L41.5 43L47 66L54 33L59.5 56L63 51H78"
        fill="none"
        stroke={families.brand.solid}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
