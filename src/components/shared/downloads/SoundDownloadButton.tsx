import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

import type { Tone } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';

import { DownloadControl } from './DownloadControl';
import { useSoundDownloads } from './useSoundDownloads';

type Props = { sound: Sound; tone?: Tone };

export function SoundDownloadButton({ sound, tone }: Props): ReactElement {
  const { download, cancel } = useMediaDownload();
  // A list reuses this button for other sounds, so it tracks each sound's download separately.
  const [downloadingSoundIds, setDownloadingSoundIds] = useState<string[]>([]);

  function downloadSound(urls: string[]): Promise<void> {
    setDownloadingSoundIds((ids) => [...ids, sound.id]);
    return download(urls).finally(() => setDownloadingSoundIds((ids) => without(ids, sound.id)));
  }

  const downloads = useSoundDownloads([sound], {
    isDownloading: downloadingSoundIds.includes(sound.id),
    download: downloadSound,
    cancel,
  });
  return <DownloadControl title={sound.title} downloads={downloads} tone={tone} />;
}
