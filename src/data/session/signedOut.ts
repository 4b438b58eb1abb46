import { createAction } from '@reduxjs/toolkit';

/** Present when the server ended the session, so the user had no chance to save. */
type Expiry = { accountId: string };

/** Ends the session on this device and clears the account's data. */
export const signedOut = createAction<Expiry | undefined>('session/signedOut');
