export { CrashScreen as ErrorBoundary } from '@/src/components/navigation/CrashScreen';
export { RootLayout as default } from '@/src/components/navigation/RootLayout';

// A screen opened from a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
