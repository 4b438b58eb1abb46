import type { ReactElement, ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { FormExitGuard } from '@/src/components/shared/FormExitGuard';
import { Banner, Button, StackScreen } from '@/src/components/ui';

import type { AssignmentValues } from './assignmentForm';

type Props = {
  title: string;
  control: Control<AssignmentValues>;
  submitLabel: string;
  disabled: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

export function AssignmentEditorLayout({
  title,
  control,
  submitLabel,
  disabled,
  onSubmit,
  children,
}: Props): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });

  const footer = (
    <>
      {errors.root?.message && <Banner family="error" message={errors.root.message} />}
      <Button label={submitLabel} loading={isSubmitting} disabled={disabled} onPress={onSubmit} />
    </>
  );
  return (
    <StackScreen title={title} modal footer={footer}>
      {children}
      <FormExitGuard control={control} />
    </StackScreen>
  );
}
