import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Text } from '@/src/components/ui';
import { useVerifyEmailMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';

import { AuthLayout } from '../AuthLayout';
import { InvalidLinkNotice } from './InvalidLinkNotice';
import { LeaveLinkButton } from './LeaveLinkButton';

/** Waits for a press, because mail scanners open links and must not confirm a stranger's sign-up. */
export function VerifyEmailScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [verifyEmail, mutation] = useVerifyEmailMutation();
  // A link opened over this screen changes `token` without a remount.
  const result = mutation.originalArgs?.verifyEmailRequest.token === token ? mutation : undefined;
  const error = result?.error;

  if (result?.isSuccess) {
    return (
      <AuthLayout title="Your email is confirmed" icon={{ name: 'check-bold', family: 'success' }}>
        <Text tone="secondary">Invitations from your school will now reach your account.</Text>
        <LeaveLinkButton />
      </AuthLayout>
    );
  }
  if (hasErrorCode(error, 'invalid_token')) {
    return (
      <InvalidLinkNotice message="It has expired or was already used. If your email still needs confirming, you can send a new link from Account." />
    );
  }
  return (
    <AuthLayout title="Confirm your email" error={error && getErrorMessage(error)}>
      <Text tone="secondary">Confirm only if you created this Bellside account yourself.</Text>
      <Button
        label="Confirm my email"
        loading={result?.isLoading}
        onPress={() => verifyEmail({ verifyEmailRequest: { token } })}
      />
      <LeaveLinkButton variant="plain" />
    </AuthLayout>
  );
}
