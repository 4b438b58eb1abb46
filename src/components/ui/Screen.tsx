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

import { type ColumnWidth, columnWidths, spacing, useIsSidebarLayout, useTheme } from '@/src/theme';

import { Column } from './Column';
import { KeyboardAvoider } from './KeyboardAvoider';

/** The element shown under every screen's header: the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export type ScreenContentProps = {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** A pane beside the children in the sidebar layout, and otherwise content above them. */
  sidebar?: ReactNode;
  /** When false the children fill the screen and do their own scrolling. */
  scroll?: boolean;
  width?: ColumnWidth;
  contentStyle?: StyleProp<ViewStyle>;
  /** Receives the scroll view that holds the first content. */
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
  sidebar,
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
  const hasSidebarPane = useIsSidebarLayout() && sidebar !== undefined;
  const columnWidth = hasSidebarPane ? 'wide' : width;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const scrollPadding = { paddingBottom: contentInset + spacing.xl };
  const content = (
    <>
      {!hasSidebarPane && sidebar}
      {children}
    </>
  );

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
      <Column width={columnWidth} style={styles.header}>
        {header}
        {banner}
      </Column>
      <View style={[styles.fill, hasSidebarPane && styles.panes]}>
        {hasSidebarPane && (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.sidebar}
          >
            <Column style={[styles.sidebarColumn, scrollPadding]}>{sidebar}</Column>
          </ScrollView>
        )}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={hasSidebarPane ? undefined : scrollRef}
              // A keyboard can then scroll content that has no control.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refresh && <RefreshControl {...refresh} />}
              contentContainerStyle={styles.grow}
            >
              <Column width={columnWidth} style={[styles.grow, scrollPadding, contentStyle]}>
                {content}
              </Column>
            </ScrollView>
          ) : (
            <Column
              width={columnWidth}
              style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}
            >
              {content}
            </Column>
          )}
        </View>
      </View>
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
          <Column width="narrow" style={styles.footerColumn}>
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
  panes: { width: '100%', maxWidth: columnWidths.wide, flexDirection: 'row', alignSelf: 'center' },
  sidebar: { flexGrow: 0, width: 380 },
  sidebarColumn: { paddingRight: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  footerColumn: { gap: spacing.sm },
});
