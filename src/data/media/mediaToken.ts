import { api, type MediaToken } from '../api';
import { API_URL } from '../apiUrl';
import type { AppThunk } from '../store';

/** Exposes the token as a query, so that every picture on a screen shares one request. */
const mediaTokenApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMediaToken: build.query<MediaToken, void>({
      query: () => ({ url: '/media-tokens', method: 'POST' }),
      // A password change replaces the session that the token names.
      providesTags: ['auth'],
    }),
  }),
});

export const { useGetMediaTokenQuery } = mediaTokenApi;

/** `url` is relative to the API's base URL. */
export function buildMediaUri(url: string, token: string): string {
  return `${API_URL}${url}${url.includes('?') ? '&' : '?'}mediaToken=${token}`;
}

/** Resolves to an absolute URI for `url` that a player can stream with no header, on a new token. */
export function createStreamingUri(url: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const request = api.endpoints.createMediaToken.initiate(undefined, { track: false });
    return buildMediaUri(url, (await dispatch(request).unwrap()).token);
  };
}
