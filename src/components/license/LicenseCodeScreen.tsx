import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CredentialField } from '@/src/components/shared/credentials/CredentialField';
import { codeSchema } from '@/src/components/shared/credentials/credentialSchemas';
import { FormScreen } from '@/src/components/shared/FormScreen';
import { showToast } from '@/src/components/ui';
import { useRedeemLicenseCodeMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

const schema = z.object({ code: codeSchema });

export function LicenseCodeScreen(): ReactElement {
  const [redeemLicenseCode] = useRedeemLicenseCodeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async (redeemLicenseCodeRequest) => {
    const { error } = await redeemLicenseCode({ redeemLicenseCodeRequest });
    if (error) setFormErrors(form, error);
    else showToast('You now have full access');
  });

  return (
    <FormScreen
      title="Enter a license code"
      description="A code from your school unlocks every sound, lesson and case. Its admin will see your name and email."
      control={form.control}
      submitLabel="Unlock Bellside"
      onSubmit={submitForm}
    >
      <CredentialField
        form={form}
        name="code"
        kind="code"
        label="License code"
        hint="12 letters and numbers. If yours has 8, go back and choose Join a class."
        autoFocus
        onSubmit={submitForm}
      />
    </FormScreen>
  );
}
