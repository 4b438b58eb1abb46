import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/src/theme';

type Props = {
  visible: boolean;
  label: string;
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
  children: ReactNode;
};

/** A modal layer that closes on a backdrop tap, Android Back and Escape. */
export function Overlay({
  visible,
  label,
  onClose,
  justifyContent,
  children,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors.scrim;
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { backgroundColor, justifyContent }]}
      >
        {children}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
  backdrop: { ...StyleSheet.absoluteFillObject, zIndex: -1 },
});
