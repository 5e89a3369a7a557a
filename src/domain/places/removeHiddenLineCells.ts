import { CELL_RESOLUTION } from '../../../common/cells';
import { computeDistanceM, type Coordinate } from '../../../common/geo';
import { computeMaxCellRadiusM } from '../geometry/cellSize';
import { computeRouteCells } from '../geometry/computeRouteCells';
import { selectRuns } from '../statistics/splitRuns';
import { isOutsideZones } from './privacyZones';

/** Returns a circle that contains every cell of a straight line. */
function computeEnclosingCircle([from, to]: readonly Coordinate[]) {
  const cellWidthM = 2 * computeMaxCellRadiusM(CELL_RESOLUTION);
  return { center: from!, radiusM: computeDistanceM(from!, to!) + cellWidthM };
}

/**
 * Removes the cells that `hiddenLines` cross and `visiblePaths` do not. A straight row of cells
 * points at its hidden end, as the line itself would.
 */
export function removeHiddenLineCells(
  cellIds: readonly string[],
  hiddenLines: readonly Coordinate[][],
  visiblePaths: readonly Coordinate[][],
): readonly string[] {
  if (hiddenLines.length === 0) {
    return cellIds;
  }
  const circles = hiddenLines.map(computeEnclosingCircle);
  const hiddenIds = new Set(hiddenLines.flatMap(computeRouteCells));
  visiblePaths
    .flatMap(path => selectRuns(path, point => !isOutsideZones(point, circles)))
    .flatMap(computeRouteCells)
    .forEach(cellId => hiddenIds.delete(cellId));
  return cellIds.filter(cellId => !hiddenIds.has(cellId));
}
