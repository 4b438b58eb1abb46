import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { credentialStorage } from '@/src/storage/credentialStorage';

import { api, type Session, type User } from '../api';
import { persistSlice } from '../persistSlice';

export type SessionState = { token: string | null; user: User | null };

const initialState: SessionState = { token: null, user: null };

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['learner', 'educator', 'admin']),
  institutionId: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

/** Starts the session of a password reset, whose response may arrive in another account. */
export const sessionReceived = createAction<Session>('session/sessionReceived');

/** Matches every action that starts a session. */
export const isSessionStarted = isAnyOf(
  sessionReceived,
  api.endpoints.changePassword.matchFulfilled,
  api.endpoints.finishFederatedLogin.matchFulfilled,
  api.endpoints.signIn.matchFulfilled,
  api.endpoints.signUp.matchFulfilled,
);

const isUserReceived = isAnyOf(
  api.endpoints.acceptStaffInvitation.matchFulfilled,
  api.endpoints.getMe.matchFulfilled,
  api.endpoints.updateMe.matchFulfilled,
);

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(isSessionStarted, (_state, { payload }) => ({
        token: payload.token,
        user: payload.user,
      }))
      .addMatcher(isUserReceived, (state, { payload }) => {
        state.user = payload;
      });
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
    /** Admins have the educator's screens too. */
    selectIsEducator: (state) => state.user?.role === 'educator' || state.user?.role === 'admin',
  },
});

export const { selectToken, selectUser, selectIsSignedIn, selectIsEducator } =
  sessionSlice.selectors;

export const sessionReducer = persistSlice(sessionSlice, {
  schema: z.object({ token: z.string().nullable(), user: userSchema.nullable() }),
  storage: credentialStorage,
});
