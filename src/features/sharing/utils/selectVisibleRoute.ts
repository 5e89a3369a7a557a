import { interpolateCoordinate, type Coordinate } from '../../../../common/geo';
import {
  getTotalDistanceM,
  measureSegments,
} from '../../../domain/geometry/measureSegments';
import { listEstimatedLines } from '../../../domain/geometry/routePath';
import { splitRoute } from '../../../domain/geometry/splitTrack';
import {
  isOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import { removeHiddenLineCells } from '../../../domain/places/removeHiddenLineCells';
import type { DriveRoute } from '../../../shared/types/drive';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { EntryRoute } from '../../../shared/types/history';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { clipPaths } from './clipPaths';

interface MeasuredPoint extends Coordinate {
  /** From the start of the drive, including an estimated start, as in its elevation profile. */
  distanceM: number;
}

export interface VisibleRoute {
  linePaths: Coordinate[][];
  gapPaths: Coordinate[][];
  cellIds: string[];
  elevationProfile: ElevationPoint[];
  /** If true, the paths are inside the zones, and a card must show nothing that locates them. */
  isMiddleThird: boolean;
}

/** If less of the route's measured length is outside the zones, its middle third is shown instead. */
const MIN_VISIBLE_FRACTION = 0.1;

function sumLengthsM(paths: readonly MeasuredPoint[][]): number {
  return paths.reduce(
    (sumM, path) => sumM + path.at(-1)!.distanceM - path[0]!.distanceM,
    0,
  );
}

function measureLeg(leg: DriveRoute) {
  const { segments, unmeasuredLines } = splitRoute(leg);
  const measuredSegments = measureSegments(segments);
  const offsetM = leg.estimatedStart?.distanceM ?? 0;
  const paths = measuredSegments.map(({ points, distancesM }) =>
    points.map(({ latitude, longitude }, index): MeasuredPoint => ({
      latitude,
      longitude,
      distanceM: offsetM + distancesM[index]!,
    })),
  );
  return {
    paths,
    unmeasuredLines,
    lengthM: offsetM + getTotalDistanceM(measuredSegments),
  };
}

type MeasuredLeg = ReturnType<typeof measureLeg>;

function selectMiddleThird<Point extends MeasuredPoint>(
  points: Point[],
  lengthM: number,
): Point[] {
  return points.filter(
    ({ distanceM }) =>
      distanceM >= lengthM / 3 && distanceM <= (2 * lengthM) / 3,
  );
}

/** Takes the middle third of each leg, because that of a whole trip would include its stops. */
function selectMiddleThirds(
  route: EntryRoute,
  legs: readonly MeasuredLeg[],
): VisibleRoute {
  const linePaths = legs
    .flatMap(leg => leg.paths.map(path => selectMiddleThird(path, leg.lengthM)))
    .filter(path => path.length > 1);
  // Beside a recognizable road, an estimated line would point at the start.
  const estimatedLines =
    linePaths.length === 0 ? route.legs.flatMap(listEstimatedLines) : [];
  return {
    linePaths,
    gapPaths: estimatedLines.map(([from, to]) => [
      interpolateCoordinate(from!, to!, 1 / 3),
      interpolateCoordinate(from!, to!, 2 / 3),
    ]),
    // The grid is fixed to the world, so a cell would locate the paths.
    cellIds: [],
    elevationProfile:
      legs.length === 1
        ? selectMiddleThird(route.elevationProfile, legs[0]!.lengthM)
        : [],
    isMiddleThird: true,
  };
}

/** Returns the part of `route` that a card may show. */
export async function selectVisibleRoute(
  route: EntryRoute,
  zones: readonly PrivacyZone[],
): Promise<VisibleRoute> {
  const legs = [];
  for (const routeLeg of route.legs) {
    const leg = measureLeg(routeLeg);
    await yieldToEventLoop();
    const linePaths = clipPaths(leg.paths, zones);
    const gapPaths = clipPaths(leg.unmeasuredLines, zones);
    await yieldToEventLoop();
    const cellIds = removeHiddenLineCells(
      routeLeg.cellIds,
      leg.unmeasuredLines.filter(line => clipPaths([line], zones).length === 0),
      [...linePaths, ...gapPaths],
    );
    legs.push({ ...leg, linePaths, gapPaths, cellIds });
  }

  const linePaths = legs.flatMap(leg => leg.linePaths);
  const measuredLengthM = sumLengthsM(legs.flatMap(leg => leg.paths));
  if (sumLengthsM(linePaths) < MIN_VISIBLE_FRACTION * measuredLengthM) {
    return selectMiddleThirds(route, legs);
  }
  return {
    linePaths,
    gapPaths: legs.flatMap(leg => leg.gapPaths),
    cellIds: [...new Set(legs.flatMap(leg => leg.cellIds))],
    elevationProfile: route.elevationProfile.filter(point =>
      isOutsideZones(point, zones),
    ),
    isMiddleThird: false,
  };
}
