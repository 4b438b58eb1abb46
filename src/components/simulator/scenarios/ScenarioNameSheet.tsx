import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/src/components/shared/FormSheet';
import { FormTextField } from '@/src/components/ui';
import { setFormErrors } from '@/src/data/errorMessages';

type Props = {
  title: string;
  submitLabel: string;
  initialName: string;
  /** The sheet shows a rejection, and otherwise closes. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** `runAction` treats another action's outcome as it does that of `onSubmit`. */
  renderActions: (runAction: (action: Promise<unknown>) => Promise<void>) => ReactNode;
};

export const MAX_NAME_LENGTH = 100;

const nameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for the scenario.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

export function ScenarioNameSheet({
  initialName,
  onSubmit,
  renderActions,
  ...sheetProps
}: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: initialName } });
  const runAction = (action: Promise<unknown>): Promise<void> =>
    action.then(sheetProps.onClose, (error) => setFormErrors(form, error));
  const submitForm = form.handleSubmit(({ name }) => runAction(onSubmit(name)));

  return (
    <FormSheet control={form.control} onSubmit={submitForm} {...sheetProps}>
      {renderActions(runAction)}
      <FormTextField
        control={form.control}
        name="name"
        label="Scenario name"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
