import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui';
import { radii, spacing, useIsSidebarLayout, useTheme } from '@/src/theme';

import { useIsShortLayout } from './useIsShortLayout';

type Props = {
  /** Shown above the controls. */
  banner?: ReactNode;
  controls: ReactNode;
  manikin: ReactNode;
  /** The player or the feedback. */
  panel: ReactNode;
  /** Shown under the panel, in the sidebar layout only. */
  sidebar?: ReactNode;
};

/** At 320 × 640, `short` leaves room for the offline banner, and `shortWithBanner` for `banner`. */
const MIN_MANIKIN_HEIGHTS = { short: 196, shortWithBanner: 160, regular: 264 };

/** Gives the manikin all the height that is left: above the panel, or beside it in the sidebar layout. */
export function ManikinLayout({ banner, controls, manikin, panel, sidebar }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  const hasSidebar = useIsSidebarLayout();
  const isShort = useIsShortLayout();
  const shortHeight = banner ? MIN_MANIKIN_HEIGHTS.shortWithBanner : MIN_MANIKIN_HEIGHTS.short;
  const minHeight = isShort ? shortHeight : MIN_MANIKIN_HEIGHTS.regular;
  // The manikin has the same position in the tree in both layouts, so a rotation does not remount it.
  return (
    <View style={[styles.grow, hasSidebar ? styles.panes : styles.stack]}>
      {!hasSidebar && banner}
      {!hasSidebar && controls}
      <View style={[styles.card, styles.grow, { backgroundColor }]}>
        <View style={[styles.grow, { minHeight }]}>{manikin}</View>
        {!hasSidebar && <View style={[styles.panel, isShort && styles.shortPanel]}>{panel}</View>}
      </View>
      {hasSidebar && (
        <View style={styles.sidePane}>
          <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.stack}>
            {banner}
            {controls}
            <Card>{panel}</Card>
            {sidebar}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stack: { gap: spacing.sm },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  panel: { gap: spacing.sm, padding: spacing.md },
  shortPanel: { paddingVertical: spacing.sm },
  panes: { minHeight: 480, flexDirection: 'row', gap: spacing.lg },
  sidePane: { width: '40%', minWidth: 320, maxWidth: 400 },
});
