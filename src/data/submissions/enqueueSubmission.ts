import { nanoid } from '@reduxjs/toolkit';

import { getServerTime } from '../serverClockSlice';
import { selectUser } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import type { MutationArgs, MutationName } from './submission';
import { submissionAdded } from './submissionsSlice';

type NewSubmission<Name extends MutationName> = {
  endpoint: Name;
  args: MutationArgs<Name>;
  /** Names the result for the user, in the list of unsynced results. */
  title: string;
  /** Replaces the account's unsent submission that has the same `endpoint` and `key`. */
  key?: string;
};

/** Queues a result of the signed-in account. It is stored on the device before it is sent. */
export function enqueueSubmission<Name extends MutationName>({
  endpoint,
  args,
  title,
  key,
}: NewSubmission<Name>): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    // A screen that unmounts because of a sign-out has no account to report to.
    if (!user) return;
    const id = nanoid();
    dispatch(
      submissionAdded({
        id,
        accountId: user.id,
        endpoint,
        args,
        key: key ?? id,
        title,
        createdAt: getServerTime(getState()).toISOString(),
        failureCount: 0,
        sendAt: 0,
        failure: null,
      }),
    );
  };
}
