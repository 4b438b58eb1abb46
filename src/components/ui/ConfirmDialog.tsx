import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  return (
    <Overlay visible={visible} label={title} onClose={onCancel} justifyContent="center" isTopmost>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor }]}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
        {children}
        <Button
          label={confirmLabel}
          family={destructive ? 'error' : 'brand'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" family="neutral" onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, width: '88%', maxWidth: 400, maxHeight: '88%', borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
});
