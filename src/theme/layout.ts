import { useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const PAGE_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;

/** Minimum window widths, in points. */
const breakpoints = { wide: 768, sidebar: 960 } as const;

const LARGE_FONT_SCALE = 1.3;

/** Maximum widths of a screen's centered column, in points. */
export const columnWidths = { narrow: 480, regular: 720, wide: 1120 } as const;
export type ColumnWidth = keyof typeof columnWidths;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= breakpoints.wide;
}

/** Whether a sidebar and a list both fit beside the navigation rail. */
export function useIsSidebarLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= breakpoints.sidebar && fontScale < LARGE_FONT_SCALE;
}

/** Whether the system's text size is so large that text needs the full width of its row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
