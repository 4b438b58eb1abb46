import { createContext, type ReactElement, type ReactNode, type Ref, use } from 'react';
import {
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColumnWidth, spacing, useTheme } from '@/src/theme';

import { Column } from './Column';
import { KeyboardAvoider } from './KeyboardAvoider';

/** The element shown under every screen's header: the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export type ScreenContentProps = {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false the children fill the screen and do their own scrolling. */
  scroll?: boolean;
  width?: ColumnWidth;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  refresh?: { refreshing: boolean; onRefresh: () => void };
};

type Props = ScreenContentProps & {
  header?: ReactNode;
  /** A tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
};

export function Screen({
  header,
  children,
  footer,
  scroll = true,
  width,
  contentStyle,
  scrollRef,
  refresh,
  hasTabBar,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoider
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Column width={width} style={styles.header}>
        {header}
        {banner}
      </Column>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={styles.grow}
        >
          <Column
            width={width}
            style={[styles.grow, { paddingBottom: contentInset + spacing.xl }, contentStyle]}
          >
            {children}
          </Column>
        </ScrollView>
      ) : (
        <Column width={width} style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}>
          {children}
        </Column>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          <Column width={width} style={styles.footerColumn}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  footerColumn: { gap: spacing.sm },
});
