import { api } from '../api';

/** Asks whether a file exists without downloading it. Players and images report no status code. */
const mediaStatusApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkMedia: build.query<unknown, string>({ query: (url) => ({ url, method: 'HEAD' }) }),
  }),
});

export const { useCheckMediaQuery } = mediaStatusApi;
export const { checkMedia } = mediaStatusApi.endpoints;
