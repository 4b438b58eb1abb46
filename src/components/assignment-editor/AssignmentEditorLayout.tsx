import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { DiscardGuard } from '@/src/components/navigation/DiscardGuard';
import { Banner, Button, navigateBack, StackScreen } from '@/src/components/ui';

import type { AssignmentValues } from './assignmentForm';

type Props = {
  title: string;
  control: Control<AssignmentValues>;
  submitLabel: string;
  disabled: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

/** Closes once the form has been saved, and asks before it discards changes. */
export function AssignmentEditorLayout({
  title,
  control,
  submitLabel,
  disabled,
  onSubmit,
  children,
}: Props): ReactElement {
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  const footer = (
    <>
      {errors.root?.message && <Banner family="error" message={errors.root.message} />}
      <Button label={submitLabel} loading={isSubmitting} disabled={disabled} onPress={onSubmit} />
    </>
  );
  return (
    <StackScreen title={title} modal footer={footer}>
      {children}
      <DiscardGuard isDirty={isDirty && !isSubmitSuccessful} />
    </StackScreen>
  );
}
