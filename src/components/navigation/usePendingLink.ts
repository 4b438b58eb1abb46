import { router, useSegments, type Href } from 'expo-router';
import { useEffect } from 'react';

import {
  linkDeferred,
  pendingLinkOpened,
  selectPendingPath,
} from '@/src/data/session/pendingLinkSlice';
import { selectIsSignedIn } from '@/src/data/session/sessionSlice';
import { useAppSelector, useAppStore } from '@/src/hooks/useStore';

import { getSignedInPath } from './linkPath';

/** Stores a link that arrives while signed out, and opens it after sign-in or sign-up. */
export function usePendingLink(linkUrl: string | null): void {
  const store = useAppStore();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const pendingPath = useAppSelector(selectPendingPath);
  const isInTabs = useSegments()[0] === '(tabs)';

  // The session is read from the store so that a sign-out does not defer the last link again.
  useEffect(() => {
    const path = linkUrl && getSignedInPath(linkUrl);
    if (path && !selectIsSignedIn(store.getState())) store.dispatch(linkDeferred(path));
  }, [linkUrl, store]);

  useEffect(() => {
    if (!isSignedIn || !isInTabs || !pendingPath) return;
    store.dispatch(pendingLinkOpened());
    router.navigate(pendingPath as Href);
  }, [isSignedIn, isInTabs, pendingPath, store]);
}
