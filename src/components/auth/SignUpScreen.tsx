import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { signUpSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { Button } from '@/src/components/ui';
import { useSignUpMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

import { AuthLayout } from './AuthLayout';
import { FederatedLoginButton } from './FederatedLoginButton';

export function SignUpScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit(async (signUpRequest) => {
    const { error } = await signUp({ signUpRequest });
    if (error) setFormErrors(form, error);
  });

  return (
    <AuthLayout title="Create your account" error={errors.root?.message} isLongForm>
      <CredentialField form={form} name="displayName" kind="name" nextName="email" />
      <CredentialField form={form} name="email" kind="email" nextName="password" />
      <CredentialField
        form={form}
        name="password"
        kind="newPassword"
        label="Password"
        onSubmit={submitForm}
      />
      <Button label="Create account" loading={isSubmitting} onPress={submitForm} />
      <FederatedLoginButton />
      <Button
        label="I already have an account"
        variant="plain"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthLayout>
  );
}
