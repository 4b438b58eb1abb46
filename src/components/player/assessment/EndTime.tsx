import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE } from '@/src/theme';

type Props = { endsAt: string };

/** Replaces the countdown after an offline restart, when only the device's clock could drive it. */
export function EndTime({ endsAt }: Props): ReactElement {
  return (
    <Text variant="label" tone="brand" tabular maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      Ends {format(endsAt, 'h:mm a')}
    </Text>
  );
}
