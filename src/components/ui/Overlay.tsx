import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@/src/theme';

import { Backdrop } from './Backdrop';
import { KeyboardAvoider } from './KeyboardAvoider';
import { OverlayModal } from './OverlayModal';
import { ToastHost } from './Toast';

type Props = {
  visible: boolean;
  label: string;
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
  /** For content that opens no sheet, picker or screen above itself. */
  isTopmost?: boolean;
  children: ReactNode;
};

/** A modal layer that closes on a backdrop tap, Android Back and Escape. */
export function Overlay({
  visible,
  label,
  onClose,
  justifyContent,
  isTopmost,
  children,
}: Props): ReactElement | null {
  const backgroundColor = useTheme().colors.scrim;
  const isMotionReduced = useReducedMotion();
  const layer = (
    <KeyboardAvoider
      onAccessibilityEscape={onClose}
      style={[styles.layer, { backgroundColor, justifyContent }]}
    >
      {children}
      <Backdrop onPress={onClose} />
    </KeyboardAvoider>
  );

  // UIKit runs one modal transition at a time, so a Modal that closes together with its sheet or
  // screen leaves that one on display. A window overlay is not a view controller.
  if (isTopmost && Platform.OS === 'ios') {
    return visible ? <FullWindowOverlay>{layer}</FullWindowOverlay> : null;
  }

  return (
    <OverlayModal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, above the root's gesture handling and toasts. */}
      <GestureHandlerRootView>
        {layer}
        {Platform.OS === 'android' && (
          <View aria-hidden style={styles.toasts}>
            <ToastHost />
          </View>
        )}
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
  toasts: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
