import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, FormTextField } from '@/src/components/ui';
import { useSignInMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { spacing } from '@/src/theme';

import { AuthLayout } from './AuthLayout';
import { signInSchema } from './credentialSchemas';
import { FederatedLoginButton } from './FederatedLoginButton';
import { emailInputProps, nextFieldProps, passwordInputProps } from './inputProps';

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

  return (
    <AuthLayout title="Sign in" error={errors.root?.message}>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...emailInputProps}
        {...nextFieldProps}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...passwordInputProps}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Forgot your password?"
        variant="plain"
        compact
        style={styles.forgotButton}
        onPress={() =>
          router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } })
        }
      />
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <FederatedLoginButton />
      <Button label="Create an account" variant="plain" onPress={() => router.push('/sign-up')} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
