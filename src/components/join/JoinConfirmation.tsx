import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenInAppButton } from '@/src/components/shared/OpenInAppButton';
import { Banner, Button, EmptyState, ListRow, RowGroup } from '@/src/components/ui';
import { type JoinableClass, type JoinRequest, useJoinClassMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { joinDetails } from '@/src/services/formatText';

import { RecipientBanner } from './RecipientBanner';

type Props = { joinableClass: JoinableClass; request: JoinRequest; onCancel: () => void };

export function JoinConfirmation({ joinableClass, request, onCancel }: Props): ReactElement {
  const { name, educatorName, institutionName, alreadyMember, invitedEmail } = joinableClass;
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const [joinClass, { isSuccess, isLoading, error }] = useJoinClassMutation();

  // A member still redeems an invitation, which confirms their entry on the roster.
  if (isSuccess || (alreadyMember && !request.token)) {
    return (
      <>
        <RowGroup>
          <EmptyState
            icon="check"
            family="success"
            title={alreadyMember ? `You’re already in ${name}` : `You’re in ${name}`}
            message="Your assignments appear at the top of the Learn tab."
          />
        </RowGroup>
        <Button label="Go to Learn" onPress={() => router.dismissTo('/learn')} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <EmptyState
          icon="account-group-outline"
          title={name}
          message={joinDetails([educatorName ?? undefined, institutionName])}
        />
      </RowGroup>
      {request.token && invitedEmail && invitedEmail !== user?.email && (
        <RecipientBanner invitedEmail={invitedEmail} token={request.token} />
      )}
      <RowGroup>
        <ListRow icon="account-outline" title="You’re joining as" detail={user?.email} />
        <ListRow
          icon="eye-outline"
          title="What your educator sees"
          detail="Your name, email and assignment results, but not your own practice."
        />
      </RowGroup>
      {error && <Banner family="error" message={getErrorMessage(error)} />}
      <Button
        label={alreadyMember ? 'Confirm invitation' : 'Join class'}
        loading={isLoading}
        disabled={!isOnline}
        onPress={() => joinClass({ joinRequest: request })}
      />
      <OpenInAppButton />
      <Button label="Not my class" variant="plain" onPress={onCancel} />
    </>
  );
}
