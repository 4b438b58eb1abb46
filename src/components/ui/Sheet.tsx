import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, radii, spacing, useIsWideLayout, useTheme } from '@/src/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** When false the sheet has a fixed height, for children that contain their own list. */
  scroll?: boolean;
};

/** A bottom sheet on phones and a centered dialog in the wide layout. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      justifyContent={isWide ? 'center' : 'flex-end'}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.border}` },
          isWide ? styles.centered : { paddingBottom: bottomInset },
          !scroll && styles.fixedHeight,
        ]}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, Boolean(footer) && styles.aboveFooter]}>
            {children}
          </View>
        )}
        {footer && (
          <View style={[styles.content, styles.footer, { borderColor: colors.border }]}>
            {footer}
          </View>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centered: { borderRadius: radii.sheet },
  fixedHeight: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: PAGE_MARGIN,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: PAGE_MARGIN, paddingTop: spacing.xs },
  aboveFooter: { paddingBottom: 0 },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  fill: { flex: 1 },
});
