import type { Coordinate } from '../../../../common/geo';
import {
  getTotalDistanceM,
  measureSegments,
} from '../../../domain/geometry/measureSegments';
import { splitRoute } from '../../../domain/geometry/splitTrack';
import {
  isOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import type { DriveRoute } from '../../../shared/types/drive';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { EntryRoute } from '../../../shared/types/history';
import { sumNumbers } from '../../../shared/utils/numbers';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { clipPaths } from './clipPaths';

interface MeasuredPoint extends Coordinate {
  /** From the start of the track. */
  distanceM: number;
}

export interface VisibleRoute {
  linePaths: Coordinate[][];
  gapPaths: Coordinate[][];
  elevationProfile: ElevationPoint[];
  /** If true, the paths are inside the zones, and a card must show nothing that locates them. */
  isMiddleThird: boolean;
}

/** If less of the route's length is outside the zones, its middle third is shown instead. */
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
  const paths = measuredSegments.map(({ points, distancesM }) =>
    points.map(({ latitude, longitude }, index): MeasuredPoint => ({
      latitude,
      longitude,
      distanceM: distancesM[index]!,
    })),
  );
  return {
    paths,
    unmeasuredLines,
    lengthM: getTotalDistanceM(measuredSegments),
  };
}

function selectMiddleThird<Point extends MeasuredPoint>(
  points: Point[],
  lengthM: number,
): Point[] {
  return points.filter(
    ({ distanceM }) =>
      distanceM >= lengthM / 3 && distanceM <= (2 * lengthM) / 3,
  );
}

/** Returns the part of `route` that a card may show. */
export async function selectVisibleRoute(
  route: EntryRoute,
  zones: readonly PrivacyZone[],
): Promise<VisibleRoute> {
  const legs: ReturnType<typeof measureLeg>[] = [];
  const linePaths: MeasuredPoint[][] = [];
  for (const routeLeg of route.legs) {
    const leg = measureLeg(routeLeg);
    legs.push(leg);
    await yieldToEventLoop();
    linePaths.push(...clipPaths(leg.paths, zones));
  }

  const lengthM = sumNumbers(legs.map(leg => leg.lengthM));
  if (sumLengthsM(linePaths) >= MIN_VISIBLE_FRACTION * lengthM) {
    return {
      linePaths,
      gapPaths: clipPaths(
        legs.flatMap(leg => leg.unmeasuredLines),
        zones,
      ),
      elevationProfile: route.elevationProfile.filter(point =>
        isOutsideZones(point, zones),
      ),
      isMiddleThird: false,
    };
  }

  // The middle third of a whole trip would include its stops.
  return {
    linePaths: legs
      .flatMap(leg =>
        leg.paths.map(path => selectMiddleThird(path, leg.lengthM)),
      )
      .filter(path => path.length > 1),
    gapPaths: [],
    elevationProfile:
      legs.length === 1
        ? selectMiddleThird(route.elevationProfile, lengthM)
        : [],
    isMiddleThird: true,
  };
}
