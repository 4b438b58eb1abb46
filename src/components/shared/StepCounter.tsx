import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE } from '@/src/theme';

type Props = { stepIndex: number; stepCount: number };

/** "3 of 10", for a screen's header. */
export function StepCounter({ stepIndex, stepCount }: Props): ReactElement {
  return (
    <Text variant="caption" tone="secondary" tabular maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {`${stepIndex + 1} of ${stepCount}`}
    </Text>
  );
}
