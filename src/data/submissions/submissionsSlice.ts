import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createQueueStorage } from '@/src/storage/queueStorage';

import { appForegrounded, wentOnline } from '../connectivitySlice';
import { persistSlice } from '../persistSlice';
import { isSessionStarted } from '../session/sessionSlice';
import { applyFailure, type Failure } from './retryPolicy';
import { submissionSchema, type Submission } from './submission';

/** The unsent results of every account that has used this device, oldest first. */
type SubmissionsState = { items: Submission[] };

const initialState: SubmissionsState = { items: [] };

function requeue(submission: Submission): void {
  Object.assign(submission, { failure: null, failureCount: 0, sendAt: 0 });
}

const submissionsSlice = createSlice({
  name: 'submissions',
  initialState,
  reducers: {
    submissionAdded(state, { payload: added }: PayloadAction<Submission>) {
      state.items = state.items.filter(
        ({ accountId, endpoint, key }) =>
          accountId !== added.accountId || endpoint !== added.endpoint || key !== added.key,
      );
      state.items.push(added);
    },
    /** The server accepted the submission, or the user discarded it. */
    submissionRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.id !== id);
    },
    submissionFailed(state, { payload }: PayloadAction<Failure & { id: string }>) {
      state.items = state.items.map((item) =>
        item.id === payload.id ? applyFailure(item, payload) : item,
      );
    },
    submissionRetried(state, { payload: id }: PayloadAction<string>) {
      state.items.filter((item) => item.id === id).forEach(requeue);
    },
    accountSubmissionsDiscarded(state, { payload: accountId }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.accountId !== accountId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isSessionStarted, (state, { payload: { user } }) => {
        state.items
          .filter(
            (item) => item.accountId === user.id && (!item.failure || item.failure.status === 401),
          )
          .forEach(requeue);
      })
      .addMatcher(isAnyOf(wentOnline, appForegrounded), (state) => {
        state.items.filter((item) => !item.failure).forEach(requeue);
      });
  },
});

export const {
  submissionAdded,
  submissionRemoved,
  submissionFailed,
  submissionRetried,
  accountSubmissionsDiscarded,
} = submissionsSlice.actions;

/** An invalid item is left out of the state without its neighbors. It stays in storage. */
const itemsSchema = z
  .array(z.unknown())
  .transform((items) => items.flatMap((item) => submissionSchema.safeParse(item).data ?? []));

export const submissionsReducer = persistSlice(submissionsSlice, {
  schema: z.object({ items: itemsSchema }),
  storage: createQueueStorage(),
  keepOnSignOut: true,
});
