import type { DriveRoute } from '../../shared/types/drive';
import type { ElevationPoint } from '../../shared/types/driveStatistics';
import type { EntryRoute } from '../../shared/types/history';
import { sumNumbers } from '../../shared/utils/numbers';
import { computeElevationProfile } from '../statistics/elevation/computeElevationProfile';

function joinElevationProfiles(
  legs: readonly DriveRoute[],
  legDistancesM: readonly number[],
): ElevationPoint[] {
  const points = legs.flatMap((leg, index) => {
    const offsetM = sumNumbers(legDistancesM.slice(0, index));
    return leg.elevationProfile.map(point => ({
      ...point,
      distanceM: offsetM + point.distanceM,
    }));
  });
  if (legs.length === 1 || points.length === 0) {
    return points;
  }
  const highestPoint = points.reduce((highest, point) =>
    point.altitudeM > highest.altitudeM ? point : highest,
  );
  return computeElevationProfile(points, highestPoint);
}

/** `legs` are oldest first. `legDistancesM` holds the distance of each, at least up to the last. */
export function joinRoutes(
  legs: DriveRoute[],
  legDistancesM: readonly number[] = [],
): EntryRoute {
  return {
    legs,
    cellIds: [...new Set(legs.flatMap(leg => leg.cellIds))],
    newCellIds: legs.flatMap(leg => leg.newCellIds),
    events: legs.flatMap(leg => leg.events),
    elevationProfile: joinElevationProfiles(legs, legDistancesM),
  };
}
