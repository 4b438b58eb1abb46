import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, ListRow, RowGroup } from '@/src/components/ui';
import { modelProfiles } from '@/src/data/simulator/models';
import { selectDevices, selectModel } from '@/src/data/simulator/simulatorSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ConnectionState } from '@/src/services/simulator/SimulatorConnection';
import { spacing } from '@/src/theme';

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
        trailing={
          <View style={styles.status}>
            <Badge {...statusBadges[state.status]} />
            <Icon name="chevron-down" tone="secondary" />
          </View>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xs },
});
