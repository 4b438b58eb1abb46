import type { ReactElement } from 'react';

import { DownloadSummary } from '@/src/components/shared/downloads/DownloadSummary';
import { useSoundDownloads } from '@/src/components/shared/downloads/useSoundDownloads';
import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import type { MediaDownload } from '@/src/hooks/useMediaDownload';

type Props = { sounds: Sound[]; mediaDownload: MediaDownload };

export function DownloadBar({ sounds, mediaDownload }: Props): ReactElement {
  const isLocked = useIsContentLocked();
  const unlockedSounds = sounds.filter((sound) => !isLocked(sound));
  return <DownloadSummary downloads={useSoundDownloads(unlockedSounds, mediaDownload)} />;
}
