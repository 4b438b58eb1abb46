import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { newPasswordSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { showToast } from '@/src/components/ui';
import { useChangePasswordMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

const firstPasswordSchema = z.object({
  currentPassword: z.string(),
  newPassword: newPasswordSchema,
});
const changeSchema = firstPasswordSchema.extend({
  currentPassword: z.string().min(1, 'Enter your current password.'),
});

export function ChangePasswordScreen(): ReactElement {
  // Fixed at mount, so that the form does not change shape as it closes.
  const [hasPassword] = useState(useCurrentUser()?.hasPassword);
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(hasPassword ? changeSchema : firstPasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async (changePasswordRequest) => {
    const { error } = await changePassword({ changePasswordRequest });
    if (error) setFormErrors(form, error);
    else showToast('Password saved');
  });

  return (
    <FormScreen
      title={hasPassword ? 'Change password' : 'Set a password'}
      description="You stay signed in here, and are signed out on your other devices."
      control={form.control}
      submitLabel="Save password"
      onSubmit={submitForm}
    >
      {hasPassword && (
        <CredentialField
          form={form}
          name="currentPassword"
          kind="currentPassword"
          label="Current password"
          nextName="newPassword"
        />
      )}
      <CredentialField form={form} name="newPassword" kind="newPassword" onSubmit={submitForm} />
    </FormScreen>
  );
}
