import { generatedApi } from './generated/api';
import { toRequestError } from './requestError';

export * from './generated/api';

/** An unchanged poll yields the same object, so nothing is parsed, compared or computed again. */
const POLLED_QUERY = { extraOptions: { isConditional: true }, structuralSharing: false };

const MAX_RETRY_COUNT = 3;

/** For an idempotent mutation. Retries a 5xx with backoff and jitter, for at most 6 s of delays. */
const RETRIED_MUTATION = {
  extraOptions: {
    retryCondition: (error: unknown, _args: unknown, { attempt }: { attempt: number }): boolean =>
      attempt <= MAX_RETRY_COUNT && (toRequestError(error).status ?? 0) >= 500,
  },
};

/**
 * A query provides its OpenAPI tags, and a mutation invalidates its own. An entry here replaces
 * that default: list every tag that a mutation affects, with `entitlement` if it changes access.
 */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    acceptStaffInvitation: { invalidatesTags: ['account', 'entitlement'] },
    // `startSession` invalidates `auth` once the new token is stored.
    resetPassword: { invalidatesTags: [] },
    startAttempt: { ...RETRIED_MUTATION, invalidatesTags: ['attempts', 'lessons'] },
    submitAttempt: { invalidatesTags: ['attempts', 'lessons', 'progress'] },
    getClassProgress: POLLED_QUERY,
    getRoster: POLLED_QUERY,
    joinClass: { invalidatesTags: ['account', 'attempts', 'entitlement', 'lessons'] },
  },
});
