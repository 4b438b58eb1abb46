import type { ReactElement } from 'react';

import { DownloadSummary } from '@/src/components/shared/downloads/DownloadSummary';
import { useSoundDownloads } from '@/src/components/shared/downloads/useSoundDownloads';
import type { Sound } from '@/src/data/api';

type Props = { sounds: Sound[] };

export function DownloadBar({ sounds }: Props): ReactElement {
  return <DownloadSummary downloads={useSoundDownloads(sounds)} />;
}
