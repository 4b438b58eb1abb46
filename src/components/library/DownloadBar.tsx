import type { ReactElement } from 'react';

import { DownloadSummary } from '@/src/components/shared/downloads/DownloadSummary';
import { useSoundDownloads } from '@/src/components/shared/downloads/useSoundDownloads';
import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';

type Props = { sounds: Sound[] };

export function DownloadBar({ sounds }: Props): ReactElement {
  const isLocked = useIsContentLocked();
  const downloads = useSoundDownloads(sounds.filter((sound) => !isLocked(sound)));
  return <DownloadSummary downloads={downloads} />;
}
