import { generatedApi } from './generated/api';

export * from './generated/api';

/**
 * A query provides its OpenAPI tags, and a mutation invalidates its own. An entry here replaces
 * that default: list every tag that a mutation affects, with `entitlement` if it changes access.
 */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    acceptStaffInvitation: { invalidatesTags: ['account', 'entitlement'] },
    startAttempt: { invalidatesTags: ['attempts', 'lessons'] },
    submitAttempt: { invalidatesTags: ['attempts', 'lessons', 'progress'] },
  },
});
