import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Text, Touchable } from '@/src/components/ui';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = BottomTabBarProps & { isRail: boolean };

const ICON_SIZE = 24;
const MAX_LABEL_FONT_SCALE = 1.25;

/** The tabs, as a bar at the bottom or as a rail at the side. */
export function TabBar({ state, descriptors, navigation, insets, isRail }: Props): ReactElement {
  const { colors, families } = useTheme();

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon } = descriptors[route.key].options;
    const focused = index === state.index;
    const color = focused ? families.brand.foreground : colors.textSecondary;

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={title}
        aria-selected={focused}
        onPress={selectTab}
        style={[styles.tab, !isRail && styles.fill]}
      >
        <View style={[styles.indicator, focused && { backgroundColor: families.brand.tint }]}>
          {tabBarIcon?.({ focused, color, size: ICON_SIZE })}
        </View>
        <Text variant="micro" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={{ color }}>
          {title}
        </Text>
      </Touchable>
    );
  });

  const safeAreaPadding = isRail
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };

  return (
    <View
      role="navigation"
      style={[
        isRail ? styles.rail : styles.bar,
        safeAreaPadding,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {isRail && (
        <View style={styles.brand}>
          <BrandMark size={40} />
        </View>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  rail: { borderRightWidth: 1 },
  railTabs: { width: 88, gap: spacing.xs },
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  tab: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
