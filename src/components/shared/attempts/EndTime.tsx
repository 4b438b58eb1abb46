import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE } from '@/src/theme';

import { TimerPill } from './TimerPill';

type Props = { endsAt: string };

/** Replaces the countdown while the time left is unknown: after a restart or a return to the foreground. */
export function EndTime({ endsAt }: Props): ReactElement {
  return (
    <TimerPill family="brand">
      <Text
        variant="micro"
        tone="brand"
        align="center"
        tabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {`Ends at\n${format(endsAt, 'h:mm a')}`}
      </Text>
    </TimerPill>
  );
}
