import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Theme, themes } from './colors';

// Chromium drops the change event if the media query is read between the change and the next
// frame, so renders read this copy.
let colorScheme = Appearance.getColorScheme();
Appearance.addChangeListener((preferences) => {
  colorScheme = preferences.colorScheme;
});

function subscribeToColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return colorScheme === 'dark' ? themes.dark : themes.light;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToColorScheme, getTheme);
}
