import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import { roundToDecimals } from '../../../shared/utils/numbers';

const MIN_POINT_SPACING_M = 100;
const MAX_INTERVAL_COUNT = 200;

/** Thins `altitudes` for the chart, keeping the first, the last and `highestPoint`. */
export function computeElevationProfile(
  altitudes: readonly ElevationPoint[],
  highestPoint: ElevationPoint,
): ElevationPoint[] {
  const lastPoint = altitudes[altitudes.length - 1]!;
  const spacingM = Math.max(
    MIN_POINT_SPACING_M,
    lastPoint.distanceM / MAX_INTERVAL_COUNT,
  );
  const profile: ElevationPoint[] = [];
  let nextDistanceM = 0;
  for (const point of altitudes) {
    if (
      point.distanceM >= nextDistanceM ||
      point === highestPoint ||
      point === lastPoint
    ) {
      profile.push({
        latitude: point.latitude,
        longitude: point.longitude,
        distanceM: roundToDecimals(point.distanceM, 1),
        altitudeM: point.altitudeM,
      });
      nextDistanceM = point.distanceM + spacingM;
    }
  }
  return profile;
}
