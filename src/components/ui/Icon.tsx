import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/src/theme';

import { type Tone, useForegroundColor } from './useForegroundColor';

type Props = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
};

export function Icon({ name, size = 24, tone = 'primary', color, label }: Props): ReactElement {
  const toneColor = useForegroundColor(tone);
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? toneColor}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
