import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, RowGroup, SectionLabel, Text } from '@/src/components/ui';
import type { Confusion } from '@/src/data/api';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

type Props = { confusions: Confusion[] };

export function ConfusionRows({ confusions }: Props): ReactElement | null {
  const { soundsById } = useSoundCatalog();
  const knownConfusions = confusions.filter(
    ({ soundId, otherSoundId }) => soundsById[soundId] && soundsById[otherSoundId],
  );
  if (knownConfusions.length === 0) return null;
  return (
    <>
      <SectionLabel>You often mix up</SectionLabel>
      <RowGroup>
        {knownConfusions.map(({ soundId, otherSoundId, missCount, tryCount }) => (
          <ListRow
            key={`${soundId} ${otherSoundId}`}
            title={`${soundsById[soundId]?.title}`}
            trailing={<Badge label="Practice" family="brand" />}
            onPress={() =>
              router.push({ pathname: '/practice/drill', params: { soundId, otherSoundId } })
            }
          >
            <Text>{`vs. ${soundsById[otherSoundId]?.title}`}</Text>
            <Text variant="caption" tone="secondary">
              {`Missed ${missCount} of your last ${tryCount} tries`}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
