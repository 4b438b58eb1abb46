import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { displayNameSchema } from '@/src/components/auth/credentialSchemas';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { FormTextField, navigateBack, showToast } from '@/src/components/ui';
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
    if (error) return setFormErrors(form, error);
    showToast('Name saved');
    navigateBack();
  });

  return (
    <FormScreen
      title="Edit name"
      description="This is how you appear in your classes and to your institution."
      control={form.control}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
