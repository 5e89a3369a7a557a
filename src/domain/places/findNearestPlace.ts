import { computeDistanceM, type Coordinate } from '../../../common/geo';

/** Returns null if none of `places` is within `maxDistanceM` of `position`. */
export function findNearestPlace<Candidate extends Coordinate>(
  places: readonly Candidate[],
  position: Coordinate,
  maxDistanceM: number,
): Candidate | null {
  const [nearest] = places
    .map(place => ({ place, distanceM: computeDistanceM(place, position) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest?.place ?? null;
}
