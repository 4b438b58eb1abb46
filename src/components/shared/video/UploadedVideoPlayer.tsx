import type { ReactElement } from 'react';

import { createStreamingUri } from '@/src/data/media/mediaToken';
import { useAppDispatch } from '@/src/hooks/useStore';

import { PlayerCard } from './PlayerCard';

/** `url` is relative to the API's base URL. */
type Props = { url: string; title: string };

/** Streams an educator's upload, which can be too large to download first. */
export function UploadedVideoPlayer({ url, title }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return <PlayerCard key={url} title={title} getUri={() => dispatch(createStreamingUri(url))} />;
}
