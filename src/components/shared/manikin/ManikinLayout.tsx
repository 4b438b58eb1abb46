import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui';
import { radii, spacing, useIsSidebarLayout, useTheme } from '@/src/theme';

type Props = {
  controls: ReactNode;
  manikin: ReactNode;
  /** The player or the feedback. */
  panel: ReactNode;
  /** Shown under the panel, in the sidebar layout only. */
  sidebar?: ReactNode;
};

/** Gives the manikin all the height that is left: above the panel, or beside it in the sidebar layout. */
export function ManikinLayout({ controls, manikin, panel, sidebar }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  if (useIsSidebarLayout()) {
    return (
      <View style={styles.panes}>
        <View style={[styles.card, styles.manikinPane]}>{manikin}</View>
        <View style={styles.sidePane}>
          <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.stack}>
            {controls}
            <Card>{panel}</Card>
            {sidebar}
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.stack, styles.grow]}>
      {controls}
      <View style={[styles.card, styles.grow, { backgroundColor }]}>
        {manikin}
        <View style={styles.panel}>{panel}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stack: { gap: spacing.sm },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  panel: { gap: spacing.sm, padding: spacing.md },
  panes: { flexGrow: 1, minHeight: 480, flexDirection: 'row', gap: spacing.lg },
  manikinPane: { flex: 1 },
  sidePane: { width: '40%', minWidth: 320, maxWidth: 400 },
});
