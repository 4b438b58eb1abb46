import type { ReactElement } from 'react';

import { SoundClipPlayer } from '@/src/components/shared/audio';
import type { LabeledClip } from '@/src/data/api';

import { RealRecordings } from './RealRecordings';

type Props = { clips: LabeledClip[] };

/** One clip or a contrast pair. Starting one player pauses the other. */
export function SoundClips({ clips }: Props): ReactElement {
  return (
    <>
      {clips.map(({ label, ...reference }, index) => (
        <SoundClipPlayer key={index} reference={reference} title={label} waveform="labeled" />
      ))}
      <RealRecordings soundIds={clips.map(({ soundId }) => soundId)} />
    </>
  );
}
