import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { linkDeferred } from '@/src/data/session/pendingLinkSlice';
import { signOut } from '@/src/data/session/signOut';
import { useAppDispatch } from '@/src/hooks/useStore';

type Props = { invitedEmail: string; token: string };

/** Warns that an invitation was mailed to an address other than the signed-in account's. */
export function RecipientBanner({ invitedEmail, token }: Props): ReactElement {
  const dispatch = useAppDispatch();

  function signOutAndKeepLink(): void {
    dispatch(signOut());
    dispatch(linkDeferred(`/join?token=${token}`));
  }

  return (
    <Banner
      family="warning"
      title={`This was sent to ${invitedEmail}`}
      message="Go on only if that address is yours too."
      action={{ label: 'Sign out', onPress: signOutAndKeepLink }}
    />
  );
}
