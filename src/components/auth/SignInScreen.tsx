import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { signInSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { Button } from '@/src/components/ui';
import { useSignInMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { spacing } from '@/src/theme';

import { AuthLayout } from './AuthLayout';
import { FederatedLoginButton } from './FederatedLoginButton';

export function SignInScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit(async (signInRequest) => {
    const { error } = await signIn({ signInRequest });
    if (error) setFormErrors(form, error);
  });

  function openWithEmail(pathname: '/forgot-password' | '/sign-up'): void {
    router.push({ pathname, params: { email: form.getValues('email') || undefined } });
  }

  return (
    <AuthLayout title="Sign in" error={errors.root?.message}>
      <CredentialField form={form} name="email" kind="email" nextName="password" />
      <CredentialField form={form} name="password" kind="currentPassword" onSubmit={submitForm} />
      <Button
        label="Forgot your password?"
        variant="plain"
        compact
        style={styles.forgotButton}
        onPress={() => openWithEmail('/forgot-password')}
      />
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <FederatedLoginButton />
      <Button label="Create an account" variant="plain" onPress={() => openWithEmail('/sign-up')} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
