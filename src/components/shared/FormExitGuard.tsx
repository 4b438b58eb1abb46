import { type ReactElement, useEffect } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { navigateBack } from '@/src/components/ui';

import { DiscardGuard } from './DiscardGuard';

type Props<Values extends FieldValues> = { control: Control<Values> };

/** Closes the screen once its form has been saved, and until then asks before it discards input. */
export function FormExitGuard<Values extends FieldValues>({
  control,
}: Props<Values>): ReactElement {
  const { isDirty, isSubmitSuccessful } = useFormState({ control });

  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  return <DiscardGuard isDirty={isDirty && !isSubmitSuccessful} />;
}
