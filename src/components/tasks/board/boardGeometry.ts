import { BOARD_DRAG, BOARD_SIZE } from '@/src/constants/tasks.config';
import { SPACE } from '@/src/constants/theme';

export interface BoardLayout {
  viewportWidth: number;
  columnCount: number;
  columnWidth: number;
  columnGap: number;
  /** The space before the first column and after the last. */
  sidePadding: number;
}

/** Columns share a wide viewport. In a narrow one they overflow, and part of the next column stays in view. */
export function computeBoardLayout(viewportWidth: number, columnCount: number): BoardLayout {
  const columnGap = SPACE.md;
  const totalGap = (columnCount - 1) * columnGap;
  const sharedWidth = (viewportWidth - 2 * SPACE.gutter - totalGap) / columnCount;
  const scrollingWidth = Math.min(
    BOARD_SIZE.scrollingColumn,
    viewportWidth - SPACE.gutter - columnGap - BOARD_SIZE.nextColumnPreview
  );
  const columnWidth = Math.min(Math.max(sharedWidth, scrollingWidth), BOARD_SIZE.maxColumn);
  const sidePadding = Math.max(SPACE.gutter, (viewportWidth - columnCount * columnWidth - totalGap) / 2);
  return { viewportWidth, columnCount, columnWidth, columnGap, sidePadding };
}

export function getMaxScrollOffset({
  viewportWidth,
  columnCount,
  columnWidth,
  columnGap,
  sidePadding,
}: BoardLayout): number {
  'worklet';
  return Math.max(0, 2 * sidePadding + columnCount * (columnWidth + columnGap) - columnGap - viewportWidth);
}

/** Returns the index of the column nearest to `contentX`, which is measured from the start of the scroll content. */
export function findColumnIndex(
  { columnCount, columnWidth, columnGap, sidePadding }: BoardLayout,
  contentX: number
): number {
  'worklet';
  const index = Math.floor((contentX - sidePadding + columnGap / 2) / (columnWidth + columnGap));
  return Math.min(Math.max(index, 0), columnCount - 1);
}

/** Returns points per millisecond, negative to the left. It grows as `pointerX` nears an edge of the viewport. */
export function getEdgeScrollVelocity({ viewportWidth }: BoardLayout, pointerX: number): number {
  'worklet';
  const { edgeWidth, maxScrollPointsPerMs } = BOARD_DRAG;
  const leftDepth = Math.min(Math.max(edgeWidth - pointerX, 0), edgeWidth);
  const rightDepth = Math.min(Math.max(pointerX - viewportWidth + edgeWidth, 0), edgeWidth);
  return ((rightDepth - leftDepth) / edgeWidth) * maxScrollPointsPerMs;
}
