import clamp from 'lodash/clamp';

import { PAGE_MARGIN, spacing } from '@/src/theme';

export const ROW_PADDING = spacing.md;
export const CELL_GAP = spacing.xs;
/** Keeps the first results near the names when a wide grid has few columns. */
export const MAX_NAME_WIDTH = 320;

const NARROW_SIZES = { nameWidth: 128, minColumnWidth: 66, maxColumnWidth: 96 };
const WIDE_SIZES = { nameWidth: 200, minColumnWidth: 88, maxColumnWidth: 140 };
const MIN_WIDE_GRID_WIDTH = 600;

/** The assignments that the grid shows: `count` columns from `startIndex`. */
export type ColumnWindow = { startIndex: number; count: number; columnWidth: number };

/** Fits whole columns beside the names, ending as near to the column before `endIndex` as it can. */
export function fitColumns(
  screenWidth: number,
  fontScale: number,
  totalCount: number,
  endIndex: number,
): ColumnWindow {
  const gridWidth = screenWidth - 2 * (PAGE_MARGIN + ROW_PADDING);
  const { nameWidth, minColumnWidth, maxColumnWidth } =
    gridWidth < MIN_WIDE_GRID_WIDTH ? NARROW_SIZES : WIDE_SIZES;
  const availableWidth = gridWidth - nameWidth;
  const count = clamp(Math.floor(availableWidth / (minColumnWidth * fontScale)), 1, totalCount);
  return {
    startIndex: clamp(endIndex - count, 0, totalCount - count),
    count,
    columnWidth: Math.min(Math.floor(availableWidth / count), maxColumnWidth * fontScale),
  };
}

export function sliceColumns<Item>(items: Item[], { startIndex, count }: ColumnWindow): Item[] {
  return items.slice(startIndex, startIndex + count);
}
