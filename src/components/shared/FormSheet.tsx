import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner, Button, Sheet } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props<Values extends FieldValues> = {
  title: string;
  submitLabel: string;
  control: Control<Values>;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a form's fields, its error and its button. Mount it only while it is open. */
export function FormSheet<Values extends FieldValues>({
  title,
  submitLabel,
  control,
  onSubmit,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const isOnline = useIsOnline();
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          loading={isSubmitting}
          disabled={!isOnline}
          onPress={onSubmit}
        />
      }
    >
      {errors.root?.message && <Banner family="error" message={errors.root.message} />}
      {children}
    </Sheet>
  );
}
