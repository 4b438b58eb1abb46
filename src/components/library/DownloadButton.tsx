import type { ReactElement } from 'react';

import { DownloadControl } from '@/src/components/downloads/DownloadControl';
import type { Tone } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';

import { useSoundDownloads } from './useSoundDownloads';

type Props = { sound: Sound; tone?: Tone };

export function DownloadButton({ sound, tone }: Props): ReactElement {
  return <DownloadControl title={sound.title} downloads={useSoundDownloads([sound])} tone={tone} />;
}
