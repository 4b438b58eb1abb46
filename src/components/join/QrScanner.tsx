import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui';
import type { JoinRequest } from '@/src/data/api';
import { parseJoinInput } from '@/src/services/joinInput';
import { radii, themes } from '@/src/theme';

import { configureQrScanner } from './configureQrScanner';

configureQrScanner();

type Props = { onScan: (request: JoinRequest) => void; onError: () => void };

/** Calls `onScan` once, although the camera reports a code in every frame. */
export function QrScanner({ onScan, onError }: Props): ReactElement {
  const hasScanned = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan({ data }: { data: string }): void {
    if (hasScanned.current) return;
    const request = parseJoinInput(data);
    if (!request) return setHasSeenOtherCode(true);
    hasScanned.current = true;
    onScan(request);
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
          testID="camera"
        />
        <View style={styles.target} />
      </View>
      <Text tone={hasSeenOtherCode ? 'error' : 'secondary'} align="center" aria-live="polite">
        {hasSeenOtherCode
          ? 'That QR code isn’t for a Bellside class.'
          : 'Point the camera at your class’s QR code.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: themes.dark.colors.page,
  },
  target: {
    width: '68%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: themes.dark.colors.onSolid,
  },
});
