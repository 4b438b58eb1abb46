import type { ReactElement } from 'react';

import type { RateControl } from '@/src/components/shared/sounds/clipOptions';
import { Button, Card, Sheet, Slider } from '@/src/components/ui';
import type { FamilyName } from '@/src/theme';

type Props = {
  visible: boolean;
  rate: RateControl;
  value: number;
  family: FamilyName;
  /** Receives undefined to restore the default. */
  onChange: (value: number | undefined) => void;
  onClose: () => void;
};

export function RateSheet({
  visible,
  rate,
  value,
  family,
  onChange,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet visible={visible} onClose={onClose} title="Rate">
      <Card>
        <Slider
          label={rate.label}
          value={value}
          min={rate.min}
          max={rate.max}
          family={family}
          formatValue={(perMinute) => `${perMinute} a minute`}
          onChange={onChange}
        />
      </Card>
      <Button
        label={`Reset to ${rate.default}`}
        variant="secondary"
        family={family}
        disabled={value === rate.default}
        onPress={() => onChange(undefined)}
      />
    </Sheet>
  );
}
