import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  SelectRow,
  Sheet,
} from '@/src/components/ui';
import { modelProfiles, SIMULATOR_MODELS } from '@/src/data/simulator/models';
import {
  deviceForgotten,
  modelSelected,
  selectDevices,
  selectModel,
} from '@/src/data/simulator/simulatorSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { PairingForm } from './PairingForm';
import type { Simulator } from './useSimulator';

type Props = { simulator: Simulator; onClose: () => void };

const MODEL_OPTIONS = SIMULATOR_MODELS.map((value) => ({
  value,
  label: modelProfiles[value].name,
  detail: `${modelProfiles[value].siteIds.length} listening sites`,
}));

export function DeviceSheet({ simulator, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const devices = useAppSelector(selectDevices);
  const model = useAppSelector(selectModel);
  const { state } = simulator;
  const currentHost = state.status === 'disconnected' ? undefined : state.host;
  const isPaired = devices.some(({ host }) => host === currentHost);

  function connectAndClose(host: string): void {
    simulator.connect(host);
    onClose();
  }

  function forgetDevice(host: string): void {
    if (host === currentHost) simulator.disconnect();
    dispatch(deviceForgotten(host));
  }

  return (
    <Sheet visible title="Manikins" onClose={onClose}>
      {devices.length > 0 && (
        <RowGroup>
          {devices.map((device) => (
            <ListRow
              key={device.host}
              icon={device.host === currentHost ? 'access-point' : 'history'}
              family={device.host === currentHost ? 'brand' : 'neutral'}
              title={device.name}
              detail={`${modelProfiles[device.model].name}\n${device.host}`}
              onPress={() => connectAndClose(device.host)}
              trailingAction={
                <IconButton
                  icon="delete-outline"
                  tone="secondary"
                  label={`Forget ${device.name}`}
                  onPress={() => forgetDevice(device.host)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {state.status !== 'disconnected' && (
        <Button
          label="Disconnect"
          variant="secondary"
          family="error"
          onPress={simulator.disconnect}
        />
      )}

      <SectionLabel>Pair a manikin</SectionLabel>
      {simulator.isAvailable ? (
        <PairingForm
          initialAddress={isPaired ? undefined : currentHost}
          onSubmit={connectAndClose}
        />
      ) : (
        <Banner
          icon="cellphone"
          title="Pairing needs the phone or tablet app"
          message="Browsers don’t let a secure page reach a manikin on your local network. Scenarios that you save here will be in the app."
        />
      )}
      {state.status === 'disconnected' && (
        <>
          <SectionLabel>Without a manikin</SectionLabel>
          <RowGroup>
            <SelectRow
              label="Prepare scenarios for"
              options={MODEL_OPTIONS}
              value={model}
              onChange={(value) => dispatch(modelSelected(value))}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
