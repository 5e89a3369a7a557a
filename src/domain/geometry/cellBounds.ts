import { cellToBoundary } from 'h3-js';
import {
  computeBounds,
  type Bounds,
  type Coordinate,
} from '../../../common/geo';

/** More cells would not move the bounds visibly. */
export const MAX_BOUNDS_CELL_COUNT = 150;

/** The width of a phone's view at the minimum zoom. */
const MAX_LONGITUDE_SPAN_DEG = 60;

/** Keeps evenly spaced entries of `cellIds`, including the first and the last. */
function sampleCellIds(cellIds: readonly string[]): string[] {
  const stride = Math.ceil(cellIds.length / MAX_BOUNDS_CELL_COUNT);
  return cellIds.filter(
    (_, index) => index % stride === 0 || index === cellIds.length - 1,
  );
}

/** Returns the largest subset of `outlines` that spans at most MAX_LONGITUDE_SPAN_DEG. */
function selectLargestCluster(outlines: Coordinate[][]): Coordinate[][] {
  const longitudes = outlines.map(outline => outline[0]!.longitude);
  return longitudes
    .map(west =>
      outlines.filter(
        (_, index) =>
          (longitudes[index]! - west + 360) % 360 <= MAX_LONGITUDE_SPAN_DEG,
      ),
    )
    .reduce(
      (largest, cluster) =>
        cluster.length > largest.length ? cluster : largest,
      [],
    );
}

/**
 * Returns the bounds of cells of any resolution, or null if `cellIds` is empty. If they are too far
 * apart for one view, whose centre could then be empty, it returns those of the largest cluster.
 */
export function computeCellBounds(cellIds: readonly string[]): Bounds | null {
  const outlines = sampleCellIds(cellIds).map(cellId =>
    cellToBoundary(cellId).map(([latitude, longitude]) => ({
      latitude,
      longitude,
    })),
  );
  return computeBounds(selectLargestCluster(outlines).flat());
}
