import { cellToBoundary, cellToLatLng } from 'h3-js';
import {
  computeBounds,
  type Bounds,
  type Coordinate,
} from '../../../common/geo';

/** More cells would not move the bounds visibly. */
export const MAX_BOUNDS_CELL_COUNT = 150;

/** Keeps evenly spaced entries of `cellIds`, including the first and the last. */
function sampleCellIds(cellIds: readonly string[]): string[] {
  const stride = Math.ceil(cellIds.length / MAX_BOUNDS_CELL_COUNT);
  return cellIds.filter(
    (_, index) => index % stride === 0 || index === cellIds.length - 1,
  );
}

export function getCellCenter(cellId: string): Coordinate {
  const [latitude, longitude] = cellToLatLng(cellId);
  return { latitude, longitude };
}

/** Returns the bounds that leave out the widest gap between the longitudes of unordered `points`. */
export function computeNarrowestBounds(
  points: readonly Coordinate[],
): Bounds | null {
  const sorted = [...points].sort((a, b) => a.longitude - b.longitude);
  const gapsDeg = sorted.map(
    ({ longitude }, index) =>
      (longitude - sorted.at(index - 1)!.longitude + 360) % 360,
  );
  const startIndex = gapsDeg.indexOf(Math.max(...gapsDeg));
  return computeBounds([
    ...sorted.slice(startIndex),
    ...sorted.slice(0, startIndex),
  ]);
}

/** Returns the bounds of cells of any resolution, or null if `cellIds` is empty. */
export function computeCellBounds(cellIds: readonly string[]): Bounds | null {
  return computeNarrowestBounds(
    sampleCellIds(cellIds)
      .flatMap(cellId => cellToBoundary(cellId))
      .map(([latitude, longitude]) => ({ latitude, longitude })),
  );
}
