/**
 * A browser rejects `play()` when a pause or an unload comes before playback starts. expo-audio and
 * expo-video drop that promise, so the rejection would be reported as an uncaught error.
 */
export function ignoreInterruptedPlay(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    const isAbort = reason instanceof DOMException && reason.name === 'AbortError';
    if (isAbort && reason.message.includes('play()')) event.preventDefault();
  });
}
