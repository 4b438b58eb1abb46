import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColumnWidth, columnWidths, PAGE_MARGIN, spacing } from '@/src/theme';

type Props = ViewProps & { width?: ColumnWidth };

/** A centered column with the page margins and the standard gap between its children. */
export function Column({ width = 'regular', style, ...viewProps }: Props): ReactElement {
  return <View style={[styles.column, { maxWidth: columnWidths[width] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', gap: spacing.md, paddingHorizontal: PAGE_MARGIN },
});
