import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

type Props = { variant?: 'primary' | 'plain' };

/** Leaves a mail link's screen for the Library, or for sign-in when signed out. */
export function LeaveLinkButton({ variant }: Props): ReactElement {
  const user = useCurrentUser();
  return (
    <Button
      label={user ? 'Go to the Library' : 'Go to sign in'}
      variant={variant}
      onPress={() => router.dismissTo(user ? '/' : '/sign-in')}
    />
  );
}
