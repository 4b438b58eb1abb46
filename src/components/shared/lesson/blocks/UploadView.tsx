import type { ReactElement } from 'react';

import { ClipPlayer } from '@/src/components/shared/audio';
import { UploadedVideoPlayer } from '@/src/components/shared/video/UploadedVideoPlayer';
import { Banner } from '@/src/components/ui';
import type { MediaReference } from '@/src/data/api';
import { selectRemovedUploadUrls } from '@/src/data/lessons/lessonContentSlice';
import { useCheckMediaQuery } from '@/src/data/media/mediaStatus';
import { useAppSelector } from '@/src/hooks/useStore';

import { UploadedDocument } from './UploadedDocument';
import { UploadedImage } from './UploadedImage';

type Props = { media: Pick<MediaReference, 'url' | 'mime'>; title: string };

/** An educator's upload, in the player that its type needs. */
export function UploadView({ media: { url, mime }, title }: Props): ReactElement {
  // A 404 adds `url` to the stored list, which also holds offline.
  useCheckMediaQuery(url);
  const isRemoved = useAppSelector(selectRemovedUploadUrls).includes(url);
  if (isRemoved) {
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
