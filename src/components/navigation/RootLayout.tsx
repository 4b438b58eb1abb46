import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useLinkingURL } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenBannerContext, ToastHost } from '@/src/components/ui';
import { useTheme, type Theme } from '@/src/theme';
import { fontAssets } from '@/src/theme/fontAssets';

import { OfflineBanner } from './OfflineBanner';
import { RootNavigator } from './RootNavigator';
import { StoreProvider } from './StoreProvider';

void preventAutoHideAsync();

function createNavigationTheme({ scheme, colors, families }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: families.brand.foreground,
      background: colors.page,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: families.error.solid,
    },
  };
}

export function RootLayout(): ReactElement {
  const theme = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // Read before the navigator mounts: on the web, its guards rewrite the address.
  const linkUrl = useLinkingURL();

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <StatusBar style="auto" />
        <StoreProvider>
          <ScreenBannerContext value={<OfflineBanner />}>
            {(areFontsLoaded || fontError) && <RootNavigator linkUrl={linkUrl} />}
          </ScreenBannerContext>
          <ToastHost />
        </StoreProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
