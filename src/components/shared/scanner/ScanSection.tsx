import { Camera } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { Banner, Button } from '@/src/components/ui';

import { QrScanner, type ScanProps } from './QrScanner';

/** `blocked` means that the system no longer shows its permission prompt. */
type CameraStatus = 'off' | 'on' | 'unavailable' | 'blocked';

type Props<Value> = ScanProps<Value> & {
  /** Rendered while the camera is off. */
  renderPrompt: (startCamera: () => void) => ReactElement;
};

/** Asks for the camera on request, and scans one QR code. */
export function ScanSection<Value>({
  text,
  parseCode,
  onScan,
  renderPrompt,
}: Props<Value>): ReactElement {
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('off');

  async function startCamera(): Promise<void> {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) setCameraStatus('on');
    else setCameraStatus(canAskAgain ? 'unavailable' : 'blocked');
  }

  function openSettings(): void {
    setCameraStatus('off');
    void Linking.openSettings();
  }

  function finishScan(value: Value): void {
    setCameraStatus('off');
    onScan(value);
  }

  if (cameraStatus === 'on') {
    return (
      <>
        <QrScanner
          text={text}
          parseCode={parseCode}
          onScan={finishScan}
          onError={() => setCameraStatus('unavailable')}
        />
        <Button
          label="Stop scanning"
          variant="plain"
          compact
          onPress={() => setCameraStatus('off')}
        />
      </>
    );
  }
  if (cameraStatus === 'off') return renderPrompt(startCamera);
  return (
    <Banner
      family="warning"
      icon="camera-off-outline"
      title="Bellside can’t use the camera"
      message={`${text.alternative}, or allow camera access in your settings.`}
      action={
        cameraStatus === 'blocked'
          ? { label: 'Settings', onPress: openSettings }
          : { label: 'Retry', onPress: startCamera }
      }
    />
  );
}
