import type { NavigationAction } from '@react-navigation/native';

// Only a browser has these ways to leave a screen. See the `.web.ts` sibling.

export function confirmPageUnload(): () => void {
  return () => undefined;
}

export function restoreAddress(_blockedAction: NavigationAction): void {}
