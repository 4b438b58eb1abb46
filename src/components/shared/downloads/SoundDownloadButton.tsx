import type { ReactElement } from 'react';

import type { Tone } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';

import { DownloadControl } from './DownloadControl';
import { useSoundDownloads } from './useSoundDownloads';

type Props = { sound: Sound; tone?: Tone };

export function SoundDownloadButton({ sound, tone }: Props): ReactElement {
  return <DownloadControl title={sound.title} downloads={useSoundDownloads([sound])} tone={tone} />;
}
