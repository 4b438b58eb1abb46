import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenInAppButton } from '@/src/components/shared/OpenInAppButton';
import { Banner, Button, showToast, Text } from '@/src/components/ui';
import { useAcceptStaffInvitationMutation, type StaffInvitation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { linkDeferred } from '@/src/data/session/pendingLinkSlice';
import { signOut } from '@/src/data/session/signOut';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useAppDispatch } from '@/src/hooks/useStore';

import { AuthLayout } from '../AuthLayout';
import { LeaveLinkButton } from './LeaveLinkButton';

type Props = { invitation: StaffInvitation; token: string };

export function InvitationOffer({ invitation, token }: Props): ReactElement {
  const { id, email, role, institutionName } = invitation;
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [acceptStaffInvitation, { isLoading, error }] = useAcceptStaffInvitationMutation();
  const isAdmin = role === 'admin';

  async function acceptInvitation(): Promise<void> {
    const { data } = await acceptStaffInvitation({ id, acceptStaffInvitationRequest: { token } });
    if (!data) return;
    showToast(`Welcome to ${institutionName}`);
    router.replace(isAdmin ? '/license' : '/account');
  }

  function authenticateAndReturn(pathname: '/sign-in' | '/sign-up'): void {
    dispatch(linkDeferred(`/invitation?token=${token}`));
    router.replace({ pathname, params: { email } });
  }

  return (
    <AuthLayout
      title={isAdmin ? `Set up ${institutionName}` : `Teach at ${institutionName}`}
      error={error && getErrorMessage(error)}
    >
      <Text tone="secondary">
        {isAdmin
          ? 'You’re invited to be the admin: invite educators, manage seats and teach classes of your own.'
          : 'You’re invited to be an educator: run classes, build lessons and follow your students’ progress.'}
      </Text>
      {user && user.email !== email && (
        <Banner
          family="warning"
          title={`This was sent to ${email}`}
          message={`You’re signed in as ${user.email}`}
          action={{ label: 'Sign out', onPress: () => dispatch(signOut()) }}
        />
      )}
      {user ? (
        <>
          <Button label="Accept invitation" loading={isLoading} onPress={acceptInvitation} />
          <LeaveLinkButton variant="plain" />
        </>
      ) : (
        <>
          <Button label="Create an account" onPress={() => authenticateAndReturn('/sign-up')} />
          <Button
            label="I already have an account"
            variant="secondary"
            onPress={() => authenticateAndReturn('/sign-in')}
          />
          <OpenInAppButton />
        </>
      )}
    </AuthLayout>
  );
}
