import { api, type Session } from '../api';
import type { AppThunk } from '../store';
import { sessionReceived } from './sessionSlice';

/** Stores `session` and refetches the queries that depend on the previous one. */
export function startSession(session: Session): AppThunk {
  return (dispatch) => {
    dispatch(sessionReceived(session));
    dispatch(api.util.invalidateTags(['auth']));
  };
}
