import { cellToParent } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';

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

/** An H3 index ends with 3 bits for each resolution up to 15, and is written with 4 bits a character. */
function getAncestorPrefix(cellId: string, resolution: number): string {
  return cellId.slice(0, -Math.floor((3 * (15 - resolution)) / 4));
}

/** Groups `cellIds` by their parent at `resolution`. Parents are in the order of their first child. */
export function groupCellsByParent(
  cellIds: readonly string[],
  resolution: number,
): Map<string, string[]> {
  const childIdsByParent = new Map<string, string[]>();
  // Calling H3 for each cell of a long trip would block the JavaScript thread.
  const parentIdsByPrefix = new Map<string, string>();
  for (const cellId of cellIds) {
    const prefix = getAncestorPrefix(cellId, resolution);
    const parentId =
      resolution === CELL_RESOLUTION
        ? cellId
        : (parentIdsByPrefix.get(prefix) ?? cellToParent(cellId, resolution));
    parentIdsByPrefix.set(prefix, parentId);
    const childIds = childIdsByParent.get(parentId) ?? [];
    childIds.push(cellId);
    childIdsByParent.set(parentId, childIds);
  }
  return childIdsByParent;
}
