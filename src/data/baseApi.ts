import { createApi, retry } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const STALE_AFTER_SEC = 30;

/** The API without endpoints. `generated/api.ts` injects them; import the result from `api.ts`. */
export const baseApi = createApi({
  // An endpoint opts in to retries with a `retryCondition` in its `extraOptions`.
  baseQuery: retry(baseQuery, { retryCondition: () => false }),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  endpoints: () => ({}),
});
