import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The stack of one route group. Screens draw their own headers. */
export function GroupLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
