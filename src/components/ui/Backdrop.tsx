import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

export type BackdropProps = { onPress: () => void };

/** The area behind an overlay's content. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, zIndex: -1 },
});
