import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, themes } from '@/src/theme';

/** Scanners need a light margin around the code. */
const QUIET_ZONE_FRACTION = 0.08;

type Props = { url: string; size: number };

/** Dark on light in both schemes, because many scanners cannot read an inverted code. */
export function JoinQrCode({ url, size }: Props): ReactElement {
  const { surface, textPrimary } = themes.light.colors;
  const padding = Math.round(size * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code to join the class"
      style={[styles.frame, { padding, backgroundColor: surface }]}
    >
      <QRCode value={url} size={size - 2 * padding} color={textPrimary} backgroundColor={surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control },
});
