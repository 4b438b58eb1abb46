import { Camera } from 'expo-camera';
import { type ReactElement, useState } from 'react';

import { Banner, Button, EmptyState, RowGroup } from '@/src/components/ui';
import type { JoinRequest } from '@/src/data/api';

import { QrScanner } from './QrScanner';

type Props = { disabled: boolean; onScan: (request: JoinRequest) => void };

export function ScanSection({ disabled, onScan }: Props): ReactElement {
  const [cameraStatus, setCameraStatus] = useState<'off' | 'on' | 'unavailable'>('off');

  async function startCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCameraStatus(granted ? 'on' : 'unavailable');
  }

  function finishScan(request: JoinRequest): void {
    setCameraStatus('off');
    onScan(request);
  }

  if (cameraStatus === 'on') {
    return (
      <>
        <QrScanner onScan={finishScan} onError={() => setCameraStatus('unavailable')} />
        <Button
          label="Stop scanning"
          variant="plain"
          compact
          onPress={() => setCameraStatus('off')}
        />
      </>
    );
  }
  if (cameraStatus === 'unavailable') {
    return (
      <Banner
        family="warning"
        icon="camera-off-outline"
        title="Bellside can’t use the camera"
        message="Enter the class code below, or allow camera access in your settings."
        action={{ label: 'Retry', onPress: startCamera }}
      />
    );
  }
  return (
    <RowGroup>
      <EmptyState
        icon="qrcode-scan"
        title="Scan your class’s code"
        message="Your school’s license unlocks every sound and lesson."
        action={{ label: 'Scan QR code', disabled, onPress: startCamera }}
      />
    </RowGroup>
  );
}
