import { httpClient } from '../httpClient';
import type { AppThunk } from '../store';
import { selectToken } from './sessionSlice';
import { signedOut } from './signedOut';

/** Signs out at once, also offline, and asks the server to revoke the session. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    // The generated endpoint would be aborted by the cache reset that follows `signedOut`.
    httpClient
      .post('/auth/signout', null, {
        headers: { Authorization: `Bearer ${selectToken(getState())}` },
      })
      // An unrevoked session expires, and its only token is erased below.
      .catch(() => undefined);
    dispatch(signedOut());
  };
}
