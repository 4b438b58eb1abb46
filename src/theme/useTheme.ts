import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Theme, themes } from './colors';

// Nearly every component subscribes, so they share one Appearance listener.
const subscribers = new Set<() => void>();

// Chromium drops the change event if the media query is read between the change and the next
// frame, so renders read this copy.
let colorScheme = Appearance.getColorScheme();
Appearance.addChangeListener((preferences) => {
  colorScheme = preferences.colorScheme;
  subscribers.forEach((onChange) => onChange());
});

function subscribeToColorScheme(onChange: () => void): () => void {
  subscribers.add(onChange);
  return () => subscribers.delete(onChange);
}

function getTheme(): Theme {
  return colorScheme === 'dark' ? themes.dark : themes.light;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToColorScheme, getTheme);
}
