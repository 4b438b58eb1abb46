import { Camera } from 'expo-camera';
import { type ReactElement, useState } from 'react';

import { Banner, Button } from '@/src/components/ui';

import { QrScanner, type ScanProps } from './QrScanner';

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
  const [cameraStatus, setCameraStatus] = useState<'off' | 'on' | 'unavailable'>('off');

  async function startCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCameraStatus(granted ? 'on' : 'unavailable');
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
  if (cameraStatus === 'unavailable') {
    return (
      <Banner
        family="warning"
        icon="camera-off-outline"
        title="Bellside can’t use the camera"
        message={`${text.alternative}, or allow camera access in your settings.`}
        action={{ label: 'Retry', onPress: startCamera }}
      />
    );
  }
  return renderPrompt(startCamera);
}
