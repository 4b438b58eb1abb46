import { generatedApi } from './generated/api';

export * from './generated/api';

/** An unchanged poll yields the same object, so nothing is parsed, compared or computed again. */
const POLLED_QUERY = { extraOptions: { isConditional: true }, structuralSharing: false };

/**
 * A query provides its OpenAPI tags, and a mutation invalidates its own. An entry here replaces
 * that default: list every tag that a mutation affects, with `entitlement` if it changes access.
 */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    acceptStaffInvitation: { invalidatesTags: ['account', 'entitlement'] },
    startAttempt: { invalidatesTags: ['attempts', 'lessons'] },
    submitAttempt: { invalidatesTags: ['attempts', 'lessons', 'progress'] },
    getClassProgress: POLLED_QUERY,
    getRoster: POLLED_QUERY,
    joinClass: { invalidatesTags: ['account', 'attempts', 'entitlement', 'lessons'] },
  },
});
