import { useIsSidebarLayout, useIsWideLayout } from '@/src/theme';

/** The category tiles share one row only where they span a wide column. */
export function useTileColumnCount(): number {
  const isWide = useIsWideLayout();
  const hasSidebar = useIsSidebarLayout();
  return isWide && !hasSidebar ? 4 : 2;
}
