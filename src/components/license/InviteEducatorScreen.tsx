import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { emailFormSchema } from '@/src/components/auth/credentialSchemas';
import { emailInputProps } from '@/src/components/auth/inputProps';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { FormTextField, navigateBack, showToast } from '@/src/components/ui';
import { useInviteEducatorMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

export function InviteEducatorScreen(): ReactElement {
  const [inviteEducator] = useInviteEducatorMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(async (inviteEducatorRequest) => {
    const { error } = await inviteEducator({ inviteEducatorRequest });
    if (error) return setFormErrors(form, error);
    showToast('Invitation sent');
    navigateBack();
  });

  return (
    <FormScreen
      title="Invite an educator"
      description="We’ll email them a link. They take a seat only when they accept."
      control={form.control}
      submitLabel="Send invitation"
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Educator’s email"
        {...emailInputProps}
        autoComplete="off"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
