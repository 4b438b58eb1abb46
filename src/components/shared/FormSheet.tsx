import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner, Button } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { GuardedSheet } from './GuardedSheet';

type Props<Values extends FieldValues> = {
  title: string;
  submitLabel: string;
  control: Control<Values>;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a form, which asks before it discards input. Mount it only while it is open. */
export function FormSheet<Values extends FieldValues>({
  title,
  submitLabel,
  control,
  onSubmit,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const isOnline = useIsOnline();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  return (
    <GuardedSheet
      title={title}
      isDirty={isDirty}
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
    </GuardedSheet>
  );
}
