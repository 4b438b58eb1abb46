import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import type { PlacementAccuracy } from '@/src/data/api';
import { formatCount } from '@/src/services/formatText';

export function PlacementRow({ correctCount, tryCount }: PlacementAccuracy): ReactElement {
  const hasTries = tryCount > 0;
  return (
    <>
      <SectionLabel>Stethoscope placement</SectionLabel>
      <RowGroup>
        <ListRow
          title={
            hasTries
              ? `${Math.round((100 * correctCount) / tryCount)}% on the first tap`
              : 'No rounds yet'
          }
          detail={
            hasTries
              ? `${correctCount} of ${formatCount(tryCount, 'recent tap')} correct`
              : 'Find where each sound is heard best'
          }
          trailing={<Badge label="Practice" family="brand" />}
          onPress={() => router.push('/placement')}
        />
      </RowGroup>
    </>
  );
}
