import { createAction } from '@reduxjs/toolkit';

/** Ends the session on this device and clears the account's data. */
export const signedOut = createAction('session/signedOut');
