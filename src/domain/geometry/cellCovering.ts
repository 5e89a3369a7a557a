import {
  cellToLatLng,
  getHexagonEdgeLengthAvg,
  gridDisk,
  latLngToCell,
  UNITS,
} from 'h3-js';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Bounds,
} from '../../../common/geo';

/** Every descendant of a cell lies within this many average edge lengths of the cell's centre. */
const CELL_RADIUS_FACTOR = 1.2;

/** Compares `bounds` with the bounding box of the circle of `radiusDeg` around the cell's centre. */
function isCellNearBounds(
  cellId: string,
  radiusDeg: number,
  { west, south, east, north }: Bounds,
): boolean {
  const [latitude, longitude] = cellToLatLng(cellId);
  const polewardLatitude = Math.min(90, Math.abs(latitude) + radiusDeg);
  const longitudeRadiusDeg =
    radiusDeg / Math.cos(polewardLatitude * RADIANS_PER_DEGREE);
  const longitudeOffsetDeg = wrapDegrees(longitude - (west + east) / 2);
  return (
    latitude >= south - radiusDeg &&
    latitude <= north + radiusDeg &&
    Math.abs(longitudeOffsetDeg) <= (east - west) / 2 + longitudeRadiusDeg
  );
}

/**
 * Returns the cells of `resolution` that may have a descendant in `bounds`, by flood fill. H3's
 * `polygonToCells` would miss some, because descendants extend beyond their ancestor's outline.
 */
export function computeCovering(bounds: Bounds, resolution: number): string[] {
  const radiusDeg =
    (CELL_RADIUS_FACTOR * getHexagonEdgeLengthAvg(resolution, UNITS.m)) /
    METERS_PER_LATITUDE_DEGREE;
  const cellIds = [
    latLngToCell(
      (bounds.south + bounds.north) / 2,
      wrapDegrees((bounds.west + bounds.east) / 2),
      resolution,
    ),
  ];
  const visitedIds = new Set(cellIds);
  for (let index = 0; index < cellIds.length; index++) {
    for (const neighborId of gridDisk(cellIds[index]!, 1)) {
      if (
        !visitedIds.has(neighborId) &&
        isCellNearBounds(neighborId, radiusDeg, bounds)
      ) {
        cellIds.push(neighborId);
      }
      visitedIds.add(neighborId);
    }
  }
  return cellIds;
}
