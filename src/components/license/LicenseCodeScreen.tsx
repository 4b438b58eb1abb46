import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { codeSchema } from '@/src/components/auth/credentialSchemas';
import { codeInputProps } from '@/src/components/auth/inputProps';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { FormTextField, navigateBack, showToast } from '@/src/components/ui';
import { useRedeemLicenseCodeMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

const schema = z.object({ code: codeSchema });

export function LicenseCodeScreen(): ReactElement {
  const [redeemLicenseCode] = useRedeemLicenseCodeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async (redeemLicenseCodeRequest) => {
    const { error } = await redeemLicenseCode({ redeemLicenseCodeRequest });
    if (error) return setFormErrors(form, error);
    showToast('You now have full access');
    navigateBack();
  });

  return (
    <FormScreen
      title="Enter a license code"
      description="A code from your school unlocks every sound, lesson and case. Its admin will see your name and email."
      control={form.control}
      submitLabel="Unlock Bellside"
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="License code"
        hint="12 letters and numbers. For an 8-character code, choose Join a class."
        {...codeInputProps}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
