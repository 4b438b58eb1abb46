import type { ReactElement } from 'react';

import { ClipPlayer } from '@/src/components/shared/audio';
import { UploadedVideoPlayer } from '@/src/components/shared/video/UploadedVideoPlayer';
import { Banner } from '@/src/components/ui';
import type { MediaReference } from '@/src/data/api';
import { useCheckMediaQuery } from '@/src/data/media/mediaStatus';
import { toRequestError } from '@/src/data/requestError';

import { UploadedDocument } from './UploadedDocument';
import { UploadedImage } from './UploadedImage';

type Props = { media: Pick<MediaReference, 'url' | 'mime'>; title: string };

/** An educator's upload, in the player that its type needs. */
export function UploadView({ media: { url, mime }, title }: Props): ReactElement {
  const { error } = useCheckMediaQuery(url);
  if (toRequestError(error).status === 404) {
    return (
      <Banner
        family="neutral"
        icon="file-remove-outline"
        title="This file was removed"
        message="You can continue without it."
      />
    );
  }
  if (mime.startsWith('audio/')) return <ClipPlayer clip={{ audioUrl: url }} loop={false} />;
  if (mime.startsWith('image/')) return <UploadedImage url={url} title={title || 'Image'} />;
  if (mime.startsWith('video/')) return <UploadedVideoPlayer url={url} title={title || 'Video'} />;
  return <UploadedDocument url={url} />;
}
