import { type Dispatch, type SetStateAction, useState } from 'react';
import type { ZodType } from 'zod';

/** Component state that survives a browser's reload. A phone has no reload, so nothing is stored. */
export function useReloadSafeState<State>(
  initialState: State,
  _storageKey: string,
  _schema: ZodType<State>,
): [State, Dispatch<SetStateAction<State>>] {
  return useState(initialState);
}
