import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';

import type { FamilyName } from '@/src/theme';

import { IconButton } from './IconButton';

export type RangeProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  family?: FamilyName;
  disabled?: boolean;
};

type Props = RangeProps & { direction: 1 | -1 };

export function StepButton({
  direction,
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  family,
  disabled,
}: Props): ReactElement {
  const nextValue = clamp(value + direction * step, min, max);
  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      variant="secondary"
      family={family}
      disabled={disabled || nextValue === value}
      onPress={() => onChange(nextValue)}
    />
  );
}
