import uniq from 'lodash/uniq';
import { type ReactElement, useState } from 'react';

import { SoundClipPlayer } from '@/src/components/shared/audio';
import { ListRow, RowGroup, Text } from '@/src/components/ui';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { formatCount } from '@/src/services/formatText';

type Props = { soundIds: string[] };

const MAX_RECORDINGS_PER_SOUND = 2;

/** Offers the real patients whose labels support the findings `soundIds`, if any are imported. */
export function RealRecordings({ soundIds }: Props): ReactElement | null {
  const { sounds } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const [isExpanded, setIsExpanded] = useState(false);
  const recordings = uniq(
    soundIds.flatMap((soundId) =>
      sounds
        .filter((sound) => sound.recording?.findingIds.includes(soundId) && !isLocked(sound))
        .slice(0, MAX_RECORDINGS_PER_SOUND),
    ),
  );
  if (recordings.length === 0) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-voice"
          family={recordings[0].category}
          title="Hear real patients"
          detail={formatCount(recordings.length, 'recording')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          {recordings.map(({ id, recording }) => (
            <SoundClipPlayer key={id} reference={{ soundId: id }} detail={recording?.patient} />
          ))}
          <Text variant="caption" tone="secondary">
            {uniq(recordings.map(({ recording }) => recording?.credit.text)).join('\n')}
          </Text>
        </>
      )}
    </>
  );
}
