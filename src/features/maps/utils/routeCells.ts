import { cellToParent } from 'h3-js';
import { CELL_RESOLUTION } from '../../../../common/cells';

/** About 170 km of route. A view of a longer one shows cells narrower than the route line. */
const MAX_ROUTE_CELL_COUNT = 600;
/** A parent has 7 children, so a line crosses this many times fewer parents than children. */
const PARENT_WIDTH_RATIO = Math.sqrt(7);

/** Returns the finest resolution at which a route of `cellCount` cells has few enough to draw. */
export function selectRouteCellResolution(cellCount: number): number {
  const levelCount = Math.ceil(
    Math.log(cellCount / MAX_ROUTE_CELL_COUNT) / Math.log(PARENT_WIDTH_RATIO),
  );
  return CELL_RESOLUTION - Math.max(0, levelCount);
}

/** Returns the distinct parents at `resolution`, in the order of their first child in `cellIds`. */
export function convertToParentCells(
  cellIds: readonly string[],
  resolution: number,
): string[] {
  return [...new Set(cellIds.map(cellId => cellToParent(cellId, resolution)))];
}
