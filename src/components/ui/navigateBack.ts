import { router } from 'expo-router';

/** Pops the current screen. A screen opened from a link has no history, so it opens the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
