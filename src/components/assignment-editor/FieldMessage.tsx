import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';

type Props = { hint?: string; error?: string };

/** A field's error, or else its hint. */
export function FieldMessage({ hint, error }: Props): ReactElement | null {
  const message = error ?? hint;
  if (!message) return null;
  return (
    <Text variant="caption" tone={error ? 'error' : 'secondary'} role={error ? 'alert' : undefined}>
      {message}
    </Text>
  );
}
