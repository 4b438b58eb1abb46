import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { restoreFocus } from './restoreFocus';

/**
 * The browser's Back can leave a screen that stays mounted, so the modal hides with its screen.
 * react-native-web's own focus restoration misses the opener when a field has `autoFocus`.
 */
export function OverlayModal({ visible, ...props }: ModalProps): ReactElement {
  const isScreenFocused = useIsFocused();
  useEffect(() => (visible ? restoreFocus : undefined), [visible]);
  return <Modal visible={visible && isScreenFocused} onDismiss={restoreFocus} {...props} />;
}
