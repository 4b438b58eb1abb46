import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import { sendConditionalRequest } from './conditionalRequests';
import { httpClient } from './httpClient';
import { toRequestError, type RequestError } from './requestError';
import { serverTimeReceived } from './serverClockSlice';
import type { SessionState } from './session/sessionSlice';
import { signedOut } from './session/signedOut';

/** The generated endpoints name the payload `body`. Any other axios option passes through. */
type Request = Omit<AxiosRequestConfig, 'data'> & { body?: unknown };

type ExtraOptions = { isConditional?: boolean };

export const baseQuery: BaseQueryFn<Request, unknown, RequestError, ExtraOptions> = async (
  { body, headers, ...config },
  { dispatch, getState, signal },
  extraOptions,
) => {
  const sendRequest = extraOptions?.isConditional ? sendConditionalRequest : httpClient.request;
  const getSession = (): SessionState => (getState() as { session: SessionState }).session;
  const { token, user } = getSession();
  try {
    const response = await sendRequest({
      ...config,
      data: body,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
      signal,
    });
    const serverTime = Date.parse(response.headers.date);
    // A response from the platform's HTTP cache has the `Date` of its first delivery.
    const isCacheable = String(response.headers['cache-control']).includes('max-age');
    if (serverTime && !isCacheable) {
      dispatch(serverTimeReceived({ serverTime, deviceTime: Date.now() }));
    }
    // RTK Query rejects an undefined result.
    return { data: response.data ?? null };
  } catch (cause) {
    const error = toRequestError(cause);
    // A late refusal of an earlier token must not end the current session.
    if (error.code === 'unauthorized' && user && token === getSession().token) {
      dispatch(signedOut({ accountId: user.id }));
    }
    return { error };
  }
};
