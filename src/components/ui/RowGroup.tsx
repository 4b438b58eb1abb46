import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { Divider } from './Divider';

type RowGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[styles.first, styles.last, { backgroundColor }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a RowGroup, for virtualized lists, where rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[{ backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={spacing.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
