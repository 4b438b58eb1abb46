import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui';
import { radii, themes } from '@/src/theme';

import { configureQrScanner } from './configureQrScanner';

configureQrScanner();

const MAX_VIEWFINDER_SIZE = 360;

export type ScanText = {
  instruction: string;
  /** Shown for a code that `parseCode` refuses. */
  otherCode: string;
  /** Starts the sentence that says what to do without a camera. */
  alternative: string;
};

export type ScanProps<Value> = {
  text: ScanText;
  /** Returns null for a code of another kind. */
  parseCode: (data: string) => Value | null | undefined;
  onScan: (value: Value) => void;
};

type Props<Value> = ScanProps<Value> & { onError: () => void };

/** Calls `onScan` once, although the camera reports a code in every frame. */
export function QrScanner<Value>({ text, parseCode, onScan, onError }: Props<Value>): ReactElement {
  const hasScanned = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan({ data }: { data: string }): void {
    if (hasScanned.current) return;
    const value = parseCode(data);
    if (!value) return setHasSeenOtherCode(true);
    hasScanned.current = true;
    onScan(value);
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
        {hasSeenOtherCode ? text.otherCode : text.instruction}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: MAX_VIEWFINDER_SIZE,
    maxHeight: MAX_VIEWFINDER_SIZE,
    alignSelf: 'center',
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
    // Dims the picture around the frame, which would be invisible on white paper.
    boxShadow: `0 0 0 200px ${themes.light.colors.scrim}`,
  },
});
