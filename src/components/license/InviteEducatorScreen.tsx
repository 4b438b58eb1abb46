import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { emailFormSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { showToast } from '@/src/components/ui';
import { useInviteEducatorMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

export function InviteEducatorScreen(): ReactElement {
  const [inviteEducator] = useInviteEducatorMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(async (inviteEducatorRequest) => {
    const { error } = await inviteEducator({ inviteEducatorRequest });
    if (error) setFormErrors(form, error);
    else showToast('Invitation sent');
  });

  return (
    <FormScreen
      title="Invite an educator"
      description="We’ll email them a link. They take a seat only when they accept."
      control={form.control}
      submitLabel="Send invitation"
      onSubmit={submitForm}
    >
      <CredentialField
        form={form}
        name="email"
        kind="email"
        label="Educator’s email"
        autoComplete="off"
        textContentType="none"
        autoFocus
        enterKeyHint="send"
        onSubmit={submitForm}
      />
    </FormScreen>
  );
}
