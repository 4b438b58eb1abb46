import { Stack, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { restoreFocus } from '@/src/components/ui';
import { useGetMeQuery } from '@/src/data/api';
import { selectIsSignedIn } from '@/src/data/session/sessionSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import { useSubscriptionRenewal } from '@/src/hooks/useSubscriptionRenewal';

import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import { usePendingLink } from './usePendingLink';

type Props = { linkUrl: string | null };

/** A route's group decides who may open it and how it appears. A route in no group is public. */
export function RootNavigator({ linkUrl }: Props): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // Keeps the stored user current, and finds out at launch that a session was revoked.
  useGetMeQuery(undefined, { skip: !isSignedIn });
  useSubscriptionRenewal();
  usePendingLink(linkUrl);
  useEffect(() => hideSplashScreen(), []);
  const pathname = usePathname();
  useEffect(() => restoreFocus(), [pathname]);

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(screens)" />
        <Stack.Screen name="(modals)" options={{ presentation: 'fullScreenModal' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
