import fc from 'fast-check';
import { cellToLatLng, latLngToCell } from 'h3-js';
import type { DriveUpload } from '../../../common/api';
import { CELL_RESOLUTION, MAX_CELLS_PER_UPLOAD } from '../../../common/cells';
import {
  computeDistanceM,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '../../../common/geo';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';

const MIN_DURATION_S = 120;
/** A drive starts or ends within this distance of its place. */
const PLACE_RADIUS_M = 150;

interface Offset {
  bearingDeg: number;
  distanceM: number;
}

/** Relative to the position where the drive starts or ends. */
interface PrivacyZone {
  radiusM: number;
  centerOffset: Offset;
}

export interface Route {
  path: Coordinate[];
  startZone: PrivacyZone | null;
  endZone: PrivacyZone | null;
  speedMps: number;
  /** The share of the path that lies in gaps, which claim cells but add no distance. */
  gapPercent: number;
}

export function applyOffset(
  origin: Coordinate,
  { bearingDeg, distanceM }: Offset,
): Coordinate {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return offsetCoordinate(
    origin,
    distanceM * Math.sin(bearingRad),
    distanceM * Math.cos(bearingRad),
  );
}

export function getCellCenter(cellId: string): Coordinate {
  const [latitude, longitude] = cellToLatLng(cellId);
  return { latitude, longitude };
}

export function createOffsetArbitrary(
  minDistanceM: number,
  maxDistanceM: number,
): fc.Arbitrary<Offset> {
  return fc.record({
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: fc.integer({ min: minDistanceM, max: maxDistanceM }),
  });
}

const zoneArbitrary = fc.option(
  fc.constantFrom(500, 1500).chain(radiusM =>
    fc.record({
      radiusM: fc.constant(radiusM),
      centerOffset: createOffsetArbitrary(0, PLACE_RADIUS_M + radiusM / 2),
    }),
  ),
);

export function createRouteArbitrary(
  pathArbitrary: fc.Arbitrary<Coordinate[]>,
): fc.Arbitrary<Route> {
  return fc.record({
    path: pathArbitrary,
    startZone: zoneArbitrary,
    endZone: zoneArbitrary,
    speedMps: fc.integer({ min: 8, max: 70 }),
    gapPercent: fc.integer({ min: 0, max: 99 }),
  });
}

function omitZoneCells(
  cellIds: string[],
  position: Coordinate,
  zone: PrivacyZone | null,
): string[] {
  if (!zone) {
    return cellIds;
  }
  const positionCellId = latLngToCell(
    position.latitude,
    position.longitude,
    CELL_RESOLUTION,
  );
  const center = applyOffset(position, zone.centerOffset);
  return cellIds.filter(
    cellId =>
      cellId !== positionCellId &&
      computeDistanceM(center, getCellCenter(cellId)) > zone.radiusM,
  );
}

/** Returns the fields that the app uploads for `route`. */
export function computeUploadFields(
  route: Route,
): Pick<DriveUpload, 'cellIds' | 'distanceM' | 'durationS'> {
  const { path, startZone, endZone, speedMps, gapPercent } = route;
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += computeDistanceM(path[index - 1]!, path[index]!);
  }
  const publicCellIds = omitZoneCells(
    omitZoneCells(computeRouteCells(path), path[0]!, startZone),
    path.at(-1)!,
    endZone,
  );
  return {
    cellIds: publicCellIds.slice(0, MAX_CELLS_PER_UPLOAD).sort(),
    distanceM: lengthM * (1 - gapPercent / 100),
    durationS: Math.max(MIN_DURATION_S, lengthM / speedMps),
  };
}
