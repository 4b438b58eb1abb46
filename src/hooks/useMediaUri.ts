import { buildMediaUri, useGetMediaTokenQuery } from '@/src/data/media/mediaToken';

/** A third of a token's lifetime. Each new token changes the URI, which reloads an image on the web. */
const TOKEN_REUSE_SEC = 600;

/** The absolute, authorized URI of `url`, which is relative to the API's base URL. */
export function useMediaUri(url: string | null | undefined): string | undefined {
  const { data } = useGetMediaTokenQuery(undefined, {
    skip: !url,
    refetchOnFocus: false,
    refetchOnMountOrArgChange: TOKEN_REUSE_SEC,
    pollingInterval: TOKEN_REUSE_SEC * 1000,
  });
  return url && data ? buildMediaUri(url, data.token) : undefined;
}
