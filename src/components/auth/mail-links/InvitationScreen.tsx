import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Skeleton } from '@/src/components/ui';
import { useGetStaffInvitationQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';

import { AuthLayout } from '../AuthLayout';
import { InvalidLinkNotice } from './InvalidLinkNotice';
import { InvitationOffer } from './InvitationOffer';
import { LeaveLinkButton } from './LeaveLinkButton';

export function InvitationScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const {
    currentData: invitation,
    error,
    isFetching,
    refetch,
  } = useGetStaffInvitationQuery({ token });

  if (invitation) return <InvitationOffer invitation={invitation} token={token} />;
  if (hasErrorCode(error, 'invalid_token')) {
    return (
      <InvalidLinkNotice
        message={`${getErrorMessage(error)} If you still need it, ask the person who invited you to send a new one.`}
      />
    );
  }
  if (error) {
    return (
      <AuthLayout title="Your invitation didn’t load" error={getErrorMessage(error)}>
        <Button label="Retry" loading={isFetching} onPress={refetch} />
        <LeaveLinkButton variant="plain" />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Opening your invitation…">
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton height={52} />
    </AuthLayout>
  );
}
