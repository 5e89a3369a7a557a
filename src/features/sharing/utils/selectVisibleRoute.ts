import type { Coordinate } from '../../../../common/geo';
import {
  getTotalDistanceM,
  measureSegments,
} from '../../../domain/geometry/measureSegments';
import { listEstimatedLines } from '../../../domain/geometry/routePath';
import { splitTrack } from '../../../domain/geometry/splitTrack';
import {
  isOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import type { DriveRoute } from '../../../shared/types/drive';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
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

/** Returns the part of `route` that a card may show. */
export async function selectVisibleRoute(
  route: DriveRoute,
  zones: readonly PrivacyZone[],
): Promise<VisibleRoute> {
  const { trackPoints, gapThresholdMs, elevationProfile } = route;
  const { segments, gaps } = splitTrack(trackPoints, gapThresholdMs);
  const measuredSegments = measureSegments(segments);
  const totalDistanceM = getTotalDistanceM(measuredSegments);
  const paths = measuredSegments.map(({ points, distancesM }) =>
    points.map(({ latitude, longitude }, index): MeasuredPoint => ({
      latitude,
      longitude,
      distanceM: distancesM[index]!,
    })),
  );

  await yieldToEventLoop();
  const linePaths = clipPaths(paths, zones);
  if (sumLengthsM(linePaths) >= MIN_VISIBLE_FRACTION * totalDistanceM) {
    return {
      linePaths,
      gapPaths: clipPaths(
        [...listEstimatedLines(route), ...gaps.map(gap => [gap.from, gap.to])],
        zones,
      ),
      elevationProfile: elevationProfile.filter(point =>
        isOutsideZones(point, zones),
      ),
      isMiddleThird: false,
    };
  }

  const isInMiddleThird = ({ distanceM }: MeasuredPoint) =>
    distanceM >= totalDistanceM / 3 && distanceM <= (2 * totalDistanceM) / 3;
  return {
    linePaths: paths
      .map(path => path.filter(isInMiddleThird))
      .filter(path => path.length > 1),
    gapPaths: [],
    elevationProfile: elevationProfile.filter(isInMiddleThird),
    isMiddleThird: true,
  };
}
