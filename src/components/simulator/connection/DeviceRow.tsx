import type { ReactElement } from 'react';

import { Badge, ListRow, RowGroup } from '@/src/components/ui';
import { modelProfiles } from '@/src/data/simulator/models';
import { selectDevices, selectModel } from '@/src/data/simulator/simulatorSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ConnectionState } from '@/src/services/simulator/SimulatorConnection';

import { statusBadges } from './connectionText';

type Props = { state: ConnectionState; onPress: () => void };

export function DeviceRow({ state, onPress }: Props): ReactElement {
  const devices = useAppSelector(selectDevices);
  const selectedModel = useAppSelector(selectModel);
  const host = state.status === 'disconnected' ? undefined : state.host;
  const device = devices.find((candidate) => candidate.host === host);
  return (
    <RowGroup>
      <ListRow
        title={device?.name ?? (host ? 'New manikin' : 'No manikin')}
        detail={host && !device ? host : modelProfiles[device?.model ?? selectedModel].name}
        trailing={<Badge {...statusBadges[state.status]} />}
        trailingIcon="chevron-down"
        family="neutral"
        onPress={onPress}
      />
    </RowGroup>
  );
}
