import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { httpClient } from './httpClient';

const NOT_MODIFIED = 304;

const responsesByUrl = new Map<string | undefined, AxiosResponse>();

/**
 * Revalidates the last response for the URL and, on a 304, returns that same `data` object. The
 * platform's HTTP cache would have the whole body parsed and rendered again on each poll.
 */
export async function sendConditionalRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const previous = responsesByUrl.get(config.url);
  const response = await httpClient.request({
    ...config,
    headers: { ...config.headers, 'If-None-Match': previous?.headers.etag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (response.status === NOT_MODIFIED) return { ...response, data: previous?.data };
  responsesByUrl.set(config.url, response);
  return response;
}

export function clearConditionalResponses(): void {
  responsesByUrl.clear();
}
