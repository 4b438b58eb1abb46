import { zodResolver } from '@hookform/resolvers/zod';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/src/components/ui';
import { setFormErrors } from '@/src/data/errorMessages';

import { FormSheet } from './FormSheet';

type Props = {
  title: string;
  submitLabel: string;
  /** What is named, in lower case: "class". */
  noun: string;
  hint?: string;
  initialName?: string;
  /** The sheet shows a rejection, and otherwise closes. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Rendered under the field. `runAction` handles another action's outcome like that of `onSubmit`. */
  renderActions?: (runAction: (action: Promise<unknown>) => Promise<void>) => ReactNode;
  /** Renders the actions above the field instead. */
  showsActionsFirst?: boolean;
};

export const MAX_NAME_LENGTH = 100;

/** A sheet that names or renames a class or a scenario. */
export function NameSheet({
  noun,
  hint,
  initialName = '',
  onSubmit,
  renderActions,
  showsActionsFirst,
  ...sheetProps
}: Props): ReactElement {
  const nameSchema = z
    .string()
    .trim()
    .min(1, `Enter a name for the ${noun}.`)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });

  const runAction = (action: Promise<unknown>): Promise<void> =>
    action.then(sheetProps.onClose, (error) => setFormErrors(form, error));
  const submitForm = form.handleSubmit(({ name }) => runAction(onSubmit(name)));
  const actions = renderActions?.(runAction);

  return (
    <FormSheet control={form.control} onSubmit={submitForm} {...sheetProps}>
      {showsActionsFirst && actions}
      <FormTextField
        control={form.control}
        name="name"
        label={`${upperFirst(noun)} name`}
        hint={hint}
        autoFocus={!actions}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {!showsActionsFirst && actions}
    </FormSheet>
  );
}
