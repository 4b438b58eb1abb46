import { getErrorMessage } from '../errorMessages';
import type { RequestError } from '../requestError';
import type { Submission } from './submission';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
const DELAYED_RETRY_STATUSES = [408, 429];

export type Failure = {
  error: RequestError;
  /** Epoch milliseconds on the device's clock. */
  failedAt: number;
  /** From 0 to 1. It spreads the retries of a class whose requests failed together. */
  jitter: number;
};

/** Returns the submission as it stands after a failed request. */
export function applyFailure(
  submission: Submission,
  { error, failedAt, jitter }: Failure,
): Submission {
  const { status, retryAfterSec = 0 } = error;
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** submission.failureCount, MAX_BACKOFF_MS);
  const delayMs = Math.max((backoffMs * (1 + jitter)) / 2, retryAfterSec * 1000);
  const isRefused = status !== null && status >= 400 && status < 500;
  return {
    ...submission,
    failureCount: submission.failureCount + 1,
    sendAt: !isRefused || DELAYED_RETRY_STATUSES.includes(status) ? failedAt + delayMs : null,
    failure: isRefused ? { status, message: getErrorMessage(error) } : null,
  };
}
