import type { ReactElement } from 'react';

import { DownloadSummary } from '@/src/components/downloads/DownloadSummary';
import type { Sound } from '@/src/data/api';

import { useSoundDownloads } from './useSoundDownloads';

type Props = { sounds: Sound[] };

export function DownloadBar({ sounds }: Props): ReactElement {
  return <DownloadSummary downloads={useSoundDownloads(sounds)} />;
}
