import type { NavigationAction } from '@react-navigation/native';

/** Makes the browser ask before it reloads or closes the page. Returns the function that stops it. */
export function confirmPageUnload(): () => void {
  const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
}

/** The browser's Back changes the address first, and then reaches the navigator as a reset. */
export function restoreAddress(blockedAction: NavigationAction): void {
  if (blockedAction.type === 'RESET') window.history.forward();
}
