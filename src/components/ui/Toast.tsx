import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { columnWidths, PAGE_MARGIN, radii, spacing, useTheme } from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type Toast = { message: string; kind: 'success' | 'error' };

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 84;

const listeners = new Set<(toast: Toast) => void>();

/** iOS presents modal screens above the root view. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  // By default the overlay hides the rest of the screen from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  listeners.forEach((listener) => listener({ message, kind }));
  AccessibilityInfo.announceForAccessibility(message);
}

/** Displays the messages passed to `showToast`. Each native window needs one. */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    listeners.add(setToast);
    return () => void listeners.delete(setToast);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <WindowOverlay>
      <View style={[styles.layer, { bottom: bottomInset + TAB_BAR_CLEARANCE }]}>
        <View
          role="alert"
          style={[
            styles.toast,
            { backgroundColor: colors.textPrimary, boxShadow: `0 4px 20px ${colors.shadow}` },
          ]}
        >
          <Icon
            name={toast.kind === 'error' ? 'alert-circle' : 'check-circle'}
            size={20}
            color={colors.page}
          />
          <Text variant="label" style={[styles.message, { color: colors.page }]}>
            {toast.message}
          </Text>
        </View>
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: columnWidths.narrow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: { flexShrink: 1 },
});
