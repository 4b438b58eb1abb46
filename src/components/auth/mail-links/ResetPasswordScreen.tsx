import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { resetPasswordSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { OpenInAppButton } from '@/src/components/shared/OpenInAppButton';
import { Button, navigateBack, showToast, Text } from '@/src/components/ui';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

import { AuthLayout } from '../AuthLayout';
import { useSessionSwitch } from './useSessionSwitch';

/** Opens from the mail's link with its code, or from "Forgot your password?" without one. */
export function ResetPasswordScreen(): ReactElement {
  const { email = '', code = '' } = useLocalSearchParams<{ email?: string; code?: string }>();
  const user = useCurrentUser();
  const { switchSession, hasSwitched } = useSessionSwitch();
  const [resetPassword] = useResetPasswordMutation();
  const [requestPasswordReset, { isLoading: isResending }] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code, password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isOtherUserSignedIn = user !== null && user.email !== email.toLowerCase();

  // A link opened over this screen changes `code` without a remount.
  useEffect(() => form.resetField('code', { defaultValue: code }), [form, code]);

  const submitForm = form.handleSubmit(async (values) => {
    const { data: session, error } = await resetPassword({
      resetPasswordRequest: { email, ...values },
    });
    if (!session) return setFormErrors(form, error);
    switchSession(session);
    showToast('Your new password is saved');
  });

  async function resendMail(): Promise<void> {
    const { error } = await requestPasswordReset({ resetCodeRequest: { email } });
    if (error) setFormErrors(form, error);
    else showToast('Check your email for a new code');
  }

  if (hasSwitched || !email) return <Redirect href="/" />;
  return (
    <AuthLayout
      title={code ? 'Choose a new password' : 'Check your email'}
      error={errors.root?.message}
      isLongForm
    >
      <Text tone="secondary">
        {code
          ? `For ${email}. Saving it signs you out on your other devices.`
          : `If ${email} has an account, an email is on its way. Open its link, or enter its code here.`}
        {isOtherUserSignedIn && ` ${user.email} will be signed out here.`}
      </Text>
      <CredentialField form={form} name="code" kind="code" nextName="password" />
      <CredentialField form={form} name="password" kind="newPassword" onSubmit={submitForm} />
      <Button label="Save and sign in" loading={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="secondary"
        loading={isResending}
        onPress={resendMail}
      />
      {code ? <OpenInAppButton /> : null}
      <Button label="Cancel" variant="plain" onPress={navigateBack} />
    </AuthLayout>
  );
}
