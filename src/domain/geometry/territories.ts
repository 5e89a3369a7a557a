import { getResolution, gridDisk } from 'h3-js';
import { groupCellsByParent } from './routeCells';

/** A cell of any resolution, and the number of held cells in it. */
export interface WeightedCell {
  cellId: string;
  cellCount: number;
}

/** A connected part of the all-time map. */
export interface Territory {
  cellIds: string[];
  cellCount: number;
}

/** Its cells are about 45 km wide, so drives in one city belong together even if they never meet. */
const MAX_LINK_RESOLUTION = 4;

/** Removes `firstId` and every cell that is connected to it from `remainingIds`, and returns them. */
function extractComponent(
  firstId: string,
  remainingIds: Set<string>,
): string[] {
  const cellIds = [firstId];
  remainingIds.delete(firstId);
  for (let index = 0; index < cellIds.length; index++) {
    for (const neighborId of gridDisk(cellIds[index]!, 1)) {
      if (remainingIds.delete(neighborId)) {
        cellIds.push(neighborId);
      }
    }
  }
  return cellIds;
}

/** Returns a copy of `items` in descending order. */
export function sortByCellCount<Item extends { cellCount: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((a, b) => b.cellCount - a.cellCount);
}

/** Groups `cells` of one resolution into territories. The one with the most held cells is first. */
export function groupTerritories(cells: readonly WeightedCell[]): Territory[] {
  if (!cells[0]) {
    return [];
  }
  const countsById = new Map(cells.map(cell => [cell.cellId, cell.cellCount]));
  const childIdsByParent = groupCellsByParent(
    [...countsById.keys()],
    Math.min(MAX_LINK_RESOLUTION, getResolution(cells[0].cellId)),
  );
  const remainingIds = new Set(childIdsByParent.keys());
  const territories: Territory[] = [];
  for (const parentId of childIdsByParent.keys()) {
    if (remainingIds.has(parentId)) {
      const cellIds = extractComponent(parentId, remainingIds).flatMap(id =>
        childIdsByParent.get(id)!,
      );
      territories.push({
        cellIds,
        cellCount: cellIds.reduce((sum, id) => sum + countsById.get(id)!, 0),
      });
    }
  }
  return sortByCellCount(territories);
}
