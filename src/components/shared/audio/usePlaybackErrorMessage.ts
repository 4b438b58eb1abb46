import { useIsOnline } from '@/src/hooks/useIsOnline';

/** Returns what to tell the user when a playback's status is `error`. */
export function usePlaybackErrorMessage(): string {
  return useIsOnline()
    ? 'This sound didn’t load. Try again.'
    : 'This sound isn’t downloaded. Go online to hear it.';
}
