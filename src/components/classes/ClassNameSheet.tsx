import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/src/components/shared/FormSheet';
import { FormTextField } from '@/src/components/ui';
import { setFormErrors } from '@/src/data/errorMessages';

const classNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for the class.')
    .max(100, 'Use 100 characters or fewer.'),
});

type Props = {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** The sheet shows a rejection, and otherwise closes. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

export function ClassNameSheet({
  initialName = '',
  onSubmit,
  children,
  ...sheetProps
}: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(classNameSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = form.handleSubmit(({ name }) =>
    onSubmit(name).then(sheetProps.onClose, (error) => setFormErrors(form, error)),
  );

  return (
    <FormSheet control={form.control} onSubmit={submitForm} {...sheetProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Class name"
        hint="Students see this when they join."
        autoFocus={initialName === ''}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {children}
    </FormSheet>
  );
}
