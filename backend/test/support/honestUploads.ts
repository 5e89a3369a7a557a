import fc from 'fast-check';
import { cellToLatLng } from 'h3-js';
import type { DriveUpload } from '../../../common/api';
import { MAX_CELLS_PER_UPLOAD } from '../../../common/cells';
import {
  computeDistanceM,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '../../../common/geo';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { ZONE_RADII_M } from '../../../src/domain/places/privacyZones';
import { selectPublicCellIds } from '../../../src/domain/places/selectPublicCellIds';
import {
  ZONE_SIZES,
  type DrivePlaces,
  type Place,
} from '../../../src/shared/types/place';

const MIN_DURATION_S = 120;
/** A drive starts or ends within this distance of its place. */
const PLACE_RADIUS_M = 150;

interface Offset {
  bearingDeg: number;
  distanceM: number;
}

export interface Route {
  path: Coordinate[];
  places: DrivePlaces;
  hideParking: boolean;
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

/** Generates the place of a drive's end at `position`, with any zone size and any possible centres. */
function createPlaceArbitrary(position: Coordinate): fc.Arbitrary<Place> {
  const createCenterArbitrary = (radiusM: number) =>
    createOffsetArbitrary(0, PLACE_RADIUS_M + radiusM / 2).map(offset =>
      applyOffset(position, offset),
    );
  return fc
    .record({
      id: fc.uuid(),
      zoneSize: fc.constantFrom(...ZONE_SIZES),
      standardZoneCenter: createCenterArbitrary(ZONE_RADII_M.standard),
      wideZoneCenter: createCenterArbitrary(ZONE_RADII_M.wide),
    })
    .map(fields => ({ ...position, ...fields, name: null, townName: null }));
}

export function createRouteArbitrary(
  pathArbitrary: fc.Arbitrary<Coordinate[]>,
): fc.Arbitrary<Route> {
  return pathArbitrary.chain(path =>
    fc.record({
      path: fc.constant(path),
      places: fc.tuple(
        createPlaceArbitrary(path[0]!),
        createPlaceArbitrary(path.at(-1)!),
      ),
      hideParking: fc.nat(9).map(value => value > 0),
      speedMps: fc.integer({ min: 8, max: 70 }),
      gapPercent: fc.integer({ min: 0, max: 99 }),
    }),
  );
}

/** Returns the fields that the app uploads for `route`. */
export function computeUploadFields(
  route: Route,
): Pick<DriveUpload, 'cellIds' | 'distanceM' | 'durationS'> {
  const { path, places, hideParking, speedMps, gapPercent } = route;
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += computeDistanceM(path[index - 1]!, path[index]!);
  }
  const publicCellIds = selectPublicCellIds(
    {
      cellIds: computeRouteCells(path),
      endpoints: [path[0]!, path.at(-1)!],
      places,
    },
    { hideParking },
  );
  return {
    cellIds: publicCellIds.slice(0, MAX_CELLS_PER_UPLOAD).sort(),
    distanceM: lengthM * (1 - gapPercent / 100),
    durationS: Math.max(MIN_DURATION_S, lengthM / speedMps),
  };
}
