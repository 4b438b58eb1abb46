import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { emailFormSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { Button, Text } from '@/src/components/ui';
import { useRequestPasswordResetMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

import { AuthLayout } from './AuthLayout';

export function ForgotPasswordScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email } });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit(async (resetCodeRequest) => {
    const { error } = await requestPasswordReset({ resetCodeRequest });
    if (error) setFormErrors(form, error);
    else router.push({ pathname: '/reset-password', params: resetCodeRequest });
  });

  return (
    <AuthLayout title="Forgot your password?" error={errors.root?.message}>
      <Text tone="secondary">We’ll email you a link and a code to choose a new one.</Text>
      <CredentialField
        form={form}
        name="email"
        kind="email"
        enterKeyHint="send"
        onSubmit={submitForm}
      />
      <Button label="Send reset email" loading={isSubmitting} onPress={submitForm} />
      <Button
        label="Back to sign in"
        variant="plain"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthLayout>
  );
}
