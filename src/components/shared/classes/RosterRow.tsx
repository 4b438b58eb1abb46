import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/src/components/ui';
import type { RosterEntry } from '@/src/data/api';
import { joinDetails } from '@/src/services/formatText';

const STATUS_BADGES = {
  active: undefined,
  unconfirmed: <Badge label="Unconfirmed" family="warning" />,
  invited: <Badge label="Invited" />,
};

type Props = { entry: RosterEntry; onPress: () => void };

export function RosterRow({ entry, onPress }: Props): ReactElement {
  const { name, email, status } = entry;
  const detail = joinDetails([email !== name && email, entry.groupName ?? undefined]);
  return (
    <ListRow title={name} detail={detail} trailing={STATUS_BADGES[status]} onPress={onPress} />
  );
}
