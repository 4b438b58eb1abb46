import { showToast } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';

/** Shows `successMessage` when `action` resolves, and its error when it rejects. */
export function reportOutcome(action: Promise<unknown>, successMessage: string): Promise<void> {
  return action.then(
    () => showToast(successMessage),
    (error) => showToast(getErrorMessage(error), 'error'),
  );
}
