import type { TextInputProps } from 'react-native';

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

/** Keeps the keyboard open while `onSubmitEditing` moves the focus. */
export const nextFieldProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
