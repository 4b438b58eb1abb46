import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button, FormTextField } from '@/src/components/ui';
import { useSignUpMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

import { AuthLayout } from './AuthLayout';
import { signUpSchema } from './credentialSchemas';
import { FederatedLoginButton } from './FederatedLoginButton';
import { emailInputProps, newPasswordFieldProps, nextFieldProps } from './inputProps';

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
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        {...nextFieldProps}
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        {...newPasswordFieldProps}
        onSubmitEditing={() => submitForm()}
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
