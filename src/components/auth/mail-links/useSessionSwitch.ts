import { useEffect, useState } from 'react';

import type { Session } from '@/src/data/api';
import { selectToken } from '@/src/data/session/sessionSlice';
import { signOut } from '@/src/data/session/signOut';
import { startSession } from '@/src/data/session/startSession';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

type SessionSwitch = { switchSession: (session: Session) => void; hasSwitched: boolean };

/**
 * Starts a session, first signing out any other account. The two steps take one render each, so
 * that the other account's screens unmount with their state.
 */
export function useSessionSwitch(): SessionSwitch {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const token = useAppSelector(selectToken);
  const [session, switchSession] = useState<Session>();
  const isOtherUserSignedIn = user !== null && user.id !== session?.user.id;

  useEffect(() => {
    if (session) dispatch(isOtherUserSignedIn ? signOut() : startSession(session));
  }, [session, isOtherUserSignedIn, dispatch]);

  return { switchSession, hasSwitched: token === session?.token };
}
