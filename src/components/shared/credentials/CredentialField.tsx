import type { ReactElement } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { FormTextField, type TextFieldProps } from '@/src/components/ui';

import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

const PASSWORD_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  secureTextEntry: true,
} as const;

const PROPS_BY_KIND = {
  name: { label: 'Name', autoCapitalize: 'words', autoComplete: 'name' },
  email: {
    label: 'Email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    inputMode: 'email',
    // Password managers store the username with the password.
    textContentType: 'username',
  },
  currentPassword: { ...PASSWORD_PROPS, label: 'Password', autoComplete: 'current-password' },
  newPassword: {
    ...PASSWORD_PROPS,
    label: 'New password',
    autoComplete: 'new-password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  },
  code: {
    label: 'Code',
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
    autoCorrect: false,
    placeholder: 'XXXX-XXXX-XXXX',
    spellCheck: false,
  },
} satisfies Record<string, TextFieldProps>;

type Props<Values extends FieldValues> = Partial<TextFieldProps> & {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  kind: keyof typeof PROPS_BY_KIND;
  /** The field that the Enter key focuses. The last field of a form has `onSubmit` instead. */
  nextName?: FieldPath<Values>;
  onSubmit?: () => void;
};

/** A form field with the label, keyboard and autofill hints of its `kind`. */
export function CredentialField<Values extends FieldValues>({
  form,
  kind,
  nextName,
  onSubmit,
  ...fieldProps
}: Props<Values>): ReactElement {
  const enterKeyProps: Partial<TextFieldProps> = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: 'go', onSubmitEditing: () => onSubmit?.() };

  return (
    <FormTextField
      control={form.control}
      {...PROPS_BY_KIND[kind]}
      {...enterKeyProps}
      {...fieldProps}
    />
  );
}
