import { useColorScheme } from 'react-native';

import { type Theme, themes } from './colors';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}
