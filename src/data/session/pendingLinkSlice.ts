import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../api';
import { persistSlice } from '../persistSlice';

type PendingLinkState = { path: string | null };

const WELCOME_PATH = '/paywall?welcome=true';

const initialState: PendingLinkState = { path: null };

/** A federated login has created the account that it is about to sign in to. */
export const accountCreated = createAction('pendingLink/accountCreated');

/** The path to open once the user has signed in. */
const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkDeferred: (_state, { payload: path }: PayloadAction<string>) => ({ path }),
    pendingLinkOpened: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(accountCreated, api.endpoints.signUp.matchFulfilled), (state) => {
      state.path ??= WELCOME_PATH;
    });
  },
  selectors: { selectPendingPath: (state) => state.path },
});

export const { linkDeferred, pendingLinkOpened } = pendingLinkSlice.actions;
export const { selectPendingPath } = pendingLinkSlice.selectors;

export const pendingLinkReducer = persistSlice(pendingLinkSlice, {
  schema: z.object({ path: z.string().nullable() }),
});
