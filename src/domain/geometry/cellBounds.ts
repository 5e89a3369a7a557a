import { cellToBoundary } from 'h3-js';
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

/** Orders `outlines` from west to east, starting after the widest gap between their longitudes. */
function sortEastwards(outlines: Coordinate[][]): Coordinate[][] {
  const getLongitude = (outline: Coordinate[]) => outline[0]!.longitude;
  const sorted = [...outlines].sort(
    (a, b) => getLongitude(a) - getLongitude(b),
  );
  const gapsDeg = sorted.map(
    (outline, index) =>
      (getLongitude(outline) - getLongitude(sorted.at(index - 1)!) + 360) % 360,
  );
  const startIndex = gapsDeg.indexOf(Math.max(...gapsDeg));
  return [...sorted.slice(startIndex), ...sorted.slice(0, startIndex)];
}

/** Returns the narrowest bounds of cells of any resolution, or null if `cellIds` is empty. */
export function computeCellBounds(cellIds: readonly string[]): Bounds | null {
  const outlines = sampleCellIds(cellIds).map(cellId =>
    cellToBoundary(cellId).map(([latitude, longitude]) => ({
      latitude,
      longitude,
    })),
  );
  return computeBounds(sortEastwards(outlines).flat());
}
