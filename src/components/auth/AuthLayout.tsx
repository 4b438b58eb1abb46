import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, IconTile, KeyboardAvoider, Text } from '@/src/components/ui';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import {
  columnWidths,
  type FamilyName,
  type IconName,
  radii,
  spacing,
  useIsWideLayout,
  useTheme,
} from '@/src/theme';

import { AuthHero, type HeroSize } from './AuthHero';

type Props = {
  title: string;
  /** Shown above the title of a screen that reports an outcome. */
  icon?: { name: IconName; family: FamilyName };
  /** An error that belongs to no field. */
  error?: string;
  /** Shortens the brand panel on a phone, to make room for a longer form. */
  isLongForm?: boolean;
  children: ReactNode;
};

const MIN_WINDOW_HEIGHTS = { full: 720, medium: 660 };

/** On a phone the brand panel shrinks, so that the form's button is in view without scrolling. */
function getHeroSize(windowHeight: number, isLongForm: boolean): HeroSize {
  if (windowHeight < MIN_WINDOW_HEIGHTS.medium) return 'small';
  return isLongForm || windowHeight < MIN_WINDOW_HEIGHTS.full ? 'medium' : 'full';
}

/** The frame of every signed-out form. */
export function AuthLayout({
  title,
  icon,
  error,
  isLongForm = false,
  children,
}: Props): ReactElement {
  const { colors, families } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { height, fontScale } = useWindowDimensions();
  const heroSize = isWide ? 'full' : getHeroSize(height / fontScale, isLongForm);
  const isKeyboardVisible = useIsKeyboardVisible();
  const brandFill = { backgroundColor: families.brand.solid };
  const surfaceFill = { backgroundColor: colors.surface };

  return (
    <KeyboardAvoider style={[styles.fill, surfaceFill]}>
      <StatusBar style="light" />
      <View style={[brandFill, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.grow, brandFill, isWide && styles.row]}
      >
        {(isWide || !isKeyboardVisible) && (
          <View style={[styles.pane, isWide ? styles.widePane : styles.heroPane]}>
            <View style={styles.column}>
              <AuthHero size={heroSize} />
            </View>
          </View>
        )}
        <View
          style={[
            styles.pane,
            isWide ? styles.widePane : styles.sheet,
            surfaceFill,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <View style={[styles.column, styles.form]}>
            {icon && <IconTile icon={icon.name} family={icon.family} size={56} round />}
            <Text variant={isWide ? 'title' : 'heading'} role="heading" aria-level={1}>
              {title}
            </Text>
            {error ? <Banner family="error" message={error} /> : null}
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  pane: { alignItems: 'center', padding: spacing.xl },
  heroPane: { flexGrow: 1, justifyContent: 'center' },
  widePane: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  sheet: { flexGrow: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  column: { width: '100%', maxWidth: columnWidths.narrow - 2 * spacing.xxl },
  form: { gap: spacing.lg },
});
