import type { ReactElement } from 'react';

import { VideoRow } from '@/src/components/shared/video/VideoRow';
import { RowGroup, SectionLabel } from '@/src/components/ui';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';

type Props = { soundIds: string[] };

/** The simulated and real echoes of `soundIds`, or nothing when they have none. */
export function EchoRows({ soundIds }: Props): ReactElement | null {
  const echoes = useVideoCatalog().videos.filter(
    (video) => video.kind === 'echo' && video.soundIds.some((id) => soundIds.includes(id)),
  );
  if (echoes.length === 0) return null;
  return (
    <>
      <SectionLabel>Watch the echo</SectionLabel>
      <RowGroup>
        {echoes.map((video) => (
          <VideoRow key={video.id} video={video} />
        ))}
      </RowGroup>
    </>
  );
}
