import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/src/data/httpClient';

export type FakeRequest = { route: string; body: unknown; params: unknown; authorization: unknown };

/** A response other than 200. A null `status` is a network error. */
export class FakeResponse {
  constructor(
    readonly status: number | null,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

/**
 * Keys are a method and a path under `/api`, such as `GET /sounds`. A value is a JSON body, a
 * FakeResponse, or a function of the FakeRequest that returns or resolves to either.
 */
export type FakeRoutes = Record<string, unknown>;

export type FakeApi = {
  /** Assign to a key to change its response during a test. */
  routes: FakeRoutes;
  getRequests(route: string): FakeRequest[];
};

export const networkError = new FakeResponse(null);

export function createErrorResponse(
  status: number,
  code: string,
  message = 'That didn’t work.',
  fieldErrors?: Record<string, string>,
): FakeResponse {
  return new FakeResponse(status, { code, message, fieldErrors });
}

/** Replaces the network under axios. A request to a route that is not listed gets a 404. */
export function installFakeApi(initialRoutes: FakeRoutes = {}): FakeApi {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];

  httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization,
    };
    requests.push(request);

    const handler =
      request.route in routes
        ? routes[request.route]
        : createErrorResponse(404, 'not_found', `The fake API has no route "${request.route}".`);
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    if (status === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response: AxiosResponse = { status, statusText: '', data: body, headers, config };
    if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    return response;
  };

  return { routes, getRequests: (route) => requests.filter((request) => request.route === route) };
}
