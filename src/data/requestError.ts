import { isAxiosError } from 'axios';

import type { ErrorBody } from './generated/api';

/** The `error` of every query and mutation. */
export type RequestError = Partial<Pick<ErrorBody, 'message' | 'fieldErrors'>> & {
  /** Null when no response arrived. */
  status: number | null;
  /** The server's error code, or `network_error`, `timeout` or `unknown_error`. */
  code: string;
  retryAfterSec?: number;
};

function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isRequestError(error) && error.code === code;
}

export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return isRequestError(error) ? error : { status: null, code: 'unknown_error' };
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { status: null, code: isTimeout ? 'timeout' : 'network_error' };
  }
  // A proxy's error page has none of the body's fields.
  const { status, data, headers } = error.response;
  return {
    status,
    code: data?.code ?? 'unknown_error',
    message: data?.message,
    fieldErrors: data?.fieldErrors,
    retryAfterSec: Number(headers['retry-after']) || undefined,
  };
}

/** True if no response arrived or the status is 5xx, so that the same request may succeed later. */
export function isServerFailure(error: unknown): boolean {
  const { status } = toRequestError(error);
  return status === null || status >= 500;
}
