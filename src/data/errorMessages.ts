import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { toRequestError } from './requestError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Only codes that the server does not word itself, or that the app words differently. */
const MESSAGES: Record<string, string> = {
  network_error: 'Bellside can’t be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
};

/** Returns what to tell the user about any rejection or RTK Query `error`. */
export function getErrorMessage(error: unknown): string {
  const { code, message } = toRequestError(error);
  return MESSAGES[code] ?? message ?? FALLBACK_MESSAGE;
}

/** Shows each of the server's field errors at its field, and any other error as `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(toRequestError(error).fieldErrors ?? {}).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
