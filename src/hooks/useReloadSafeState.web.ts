import attempt from 'lodash/attempt';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { ZodType } from 'zod';

/**
 * Copies the state to `sessionStorage` while the component is mounted. A reload runs no effect
 * cleanup, so it keeps the copy; signing out removes it. Storage errors are ignored.
 */
export function useReloadSafeState<State>(
  initialState: State,
  storageKey: string,
  schema: ZodType<State>,
): [State, Dispatch<SetStateAction<State>>] {
  const [state, setState] = useState(() => {
    const storedState = attempt(() => JSON.parse(sessionStorage.getItem(storageKey) ?? 'null'));
    return schema.safeParse(storedState).data ?? initialState;
  });

  useEffect(() => {
    attempt(() => sessionStorage.setItem(storageKey, JSON.stringify(state)));
  }, [storageKey, state]);
  useEffect(() => () => void attempt(() => sessionStorage.removeItem(storageKey)), [storageKey]);

  return [state, setState];
}
