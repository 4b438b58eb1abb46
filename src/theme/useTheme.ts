import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Theme, themes } from './colors';

function subscribeToColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** The web's `useColorScheme` resubscribes on every render, and can miss a change while it does. */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToColorScheme, getTheme);
}
