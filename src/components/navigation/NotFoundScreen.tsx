import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, StackScreen } from '@/src/components/ui';
import { pendingLinkOpened } from '@/src/data/session/pendingLinkSlice';
import { selectIsSignedIn } from '@/src/data/session/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

export function NotFoundScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  function openFirstScreen(): void {
    // Otherwise the link would open this screen again after sign-in.
    dispatch(pendingLinkOpened());
    router.replace(isSignedIn ? '/' : '/sign-in');
  }

  return (
    <StackScreen title="" onBack={openFirstScreen}>
      <EmptyState
        icon="link-variant-off"
        title="This page doesn’t exist"
        message="The link may be incomplete or out of date. Ask the person who sent it for a new one."
        action={{ label: isSignedIn ? 'Go to the Library' : 'Sign in', onPress: openFirstScreen }}
      />
    </StackScreen>
  );
}
