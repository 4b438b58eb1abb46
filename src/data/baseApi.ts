import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const STALE_AFTER_SEC = 30;

/** The API without endpoints. `generated/api.ts` injects them; import the result from `api.ts`. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  endpoints: () => ({}),
});
