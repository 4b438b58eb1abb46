import type { ReactElement } from 'react';

import { Banner, Skeleton } from '@/src/components/ui';
import { type ClipParameters, getClip, resolveClipParameters } from '@/src/data/sounds/clip';
import { chestpieceNames, maneuverNames, sourceNames } from '@/src/data/sounds/soundNames';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { joinDetails } from '@/src/services/formatText';
import { radii } from '@/src/theme';

import { ClipPlayer, type ClipPlayerProps } from './ClipPlayer';
import { getClipLocation } from './getClipLocation';

type Props = Omit<ClipPlayerProps, 'clip' | 'category'> & {
  reference: ClipParameters & { soundId: string };
  /** Shows nothing that identifies the sound: no title, site, category color or waveform. */
  anonymous?: boolean;
};

/** A ClipPlayer for a catalog sound, titled and described from the catalog by default. */
export function SoundClipPlayer({ reference, anonymous, ...playerProps }: Props): ReactElement {
  const { soundsById, sitesById, status, refetch } = useSoundCatalog();
  const sound = soundsById[reference.soundId];
  if (status === 'loading') return <Skeleton height={84} radius={radii.card} />;
  if (!sound) {
    return (
      <Banner
        family="warning"
        message="This sound isn’t available right now."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }

  const clip = getClip(sound, reference);
  if (anonymous)
    return (
      <ClipPlayer
        clip={clip}
        category={sound.category}
        family="brand"
        waveform="hidden"
        {...playerProps}
      />
    );

  const { chestpiece, maneuver } = resolveClipParameters(sound, reference);
  const detail = joinDetails([
    getClipLocation(sound, sitesById, reference),
    chestpiece ? chestpieceNames[chestpiece] : sourceNames.real,
    maneuver && maneuverNames[maneuver],
  ]);
  return (
    <ClipPlayer
      clip={clip}
      category={sound.category}
      detail={detail}
      {...playerProps}
      title={playerProps.title ?? sound.title}
    />
  );
}
