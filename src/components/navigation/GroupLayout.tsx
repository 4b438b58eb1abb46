import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

/** The stack of one route group. */
export function GroupLayout(): ReactElement {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
