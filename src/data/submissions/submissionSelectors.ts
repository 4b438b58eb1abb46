import { createSelector } from '@reduxjs/toolkit';
import minBy from 'lodash/minBy';

import { selectIsOnline } from '../connectivitySlice';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../store';
import type { MutationName, Submission } from './submission';

/** The signed-in account's pending and failed submissions, oldest first. */
export const selectSubmissions = createSelector(
  [(state: RootState) => state.submissions.items, (state: RootState) => selectUser(state)?.id],
  (items, accountId) => items.filter((item) => item.accountId === accountId),
);

/** Returns a selector of the signed-in account's submissions to `endpoint`, with typed `args`. */
export function createSubmissionsSelector<Name extends MutationName>(
  endpoint: Name,
): (state: RootState) => Submission<Name>[] {
  return createSelector(
    [selectSubmissions],
    (items) => items.filter((item) => item.endpoint === endpoint) as Submission<Name>[],
  );
}

/** The submission with the earliest `sendAt`; among those never tried, the oldest. */
export function selectNextSubmission(state: RootState): Submission | undefined {
  return selectIsOnline(state) ? minBy(selectSubmissions(state), 'sendAt') : undefined;
}
