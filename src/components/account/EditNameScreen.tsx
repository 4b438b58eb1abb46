import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { displayNameSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { showToast } from '@/src/components/ui';
import { useUpdateMeMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

const schema = z.object({ displayName: displayNameSchema });

export function EditNameScreen(): ReactElement {
  const displayName = useCurrentUser()?.displayName ?? '';
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } });

  const submitForm = form.handleSubmit(async (updateMeRequest) => {
    const { error } = await updateMe({ updateMeRequest });
    if (error) setFormErrors(form, error);
    else showToast('Name saved');
  });

  return (
    <FormScreen
      title="Edit name"
      description="This is how you appear in your classes and to your institution."
      control={form.control}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <CredentialField
        form={form}
        name="displayName"
        kind="name"
        autoFocus
        enterKeyHint="done"
        onSubmit={submitForm}
      />
    </FormScreen>
  );
}
