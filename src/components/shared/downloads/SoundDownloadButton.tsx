import { type ReactElement, useState } from 'react';

import type { Tone } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';

import { DownloadControl } from './DownloadControl';
import { useSoundDownloads } from './useSoundDownloads';

type Props = { sound: Sound; tone?: Tone };

export function SoundDownloadButton({ sound, tone }: Props): ReactElement {
  const downloads = useSoundDownloads([sound], useMediaDownload());
  // A list reuses this button for other sounds, which must not show the download in progress.
  const [startedSoundId, setStartedSoundId] = useState<string>();
  const isDownloading = downloads.isDownloading && startedSoundId === sound.id;

  function startDownload(): void {
    setStartedSoundId(sound.id);
    downloads.start();
  }

  return (
    <DownloadControl
      title={sound.title}
      downloads={{ ...downloads, isDownloading, start: startDownload }}
      tone={tone}
    />
  );
}
