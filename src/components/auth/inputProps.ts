import type { TextInputProps } from 'react-native';

import type { TextFieldProps } from '@/src/components/ui';

import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

/** The address is the account's username, which password managers store with the password. */
export const emailInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  textContentType: 'username',
} satisfies TextInputProps;

export const passwordInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  secureTextEntry: true,
} satisfies TextInputProps;

/** For the last field of a form. */
export const newPasswordFieldProps = {
  ...passwordInputProps,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies Partial<TextFieldProps>;

export const codeInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  placeholder: 'XXXX-XXXX-XXXX',
  spellCheck: false,
} satisfies TextInputProps;

/** Keeps the keyboard open while `onSubmitEditing` moves the focus. */
export const nextFieldProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
