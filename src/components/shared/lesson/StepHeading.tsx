import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';

type Props = { children: string };

/** A longer text, such as a clinical vignette, would fill the screen at the heading's size. */
const MAX_HEADING_LENGTH = 110;

export function StepHeading({ children }: Props): ReactElement | null {
  if (children === '') return null;
  const variant = children.length > MAX_HEADING_LENGTH ? 'lead' : 'heading';
  return (
    <Text variant={variant} role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
