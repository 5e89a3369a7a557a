import { findEnclosingCities } from '../../../common/cities';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { getEstimatedStartPoint, type RouteLine } from '../geometry/routePath';

export interface TownVisit {
  cityId: string;
  name: string;
  enteredAtMs: number;
}

/** A car at 130 km/h covers 540 m in this time, and the smallest town is 2.6 km wide. */
const SAMPLE_INTERVAL_MS = 15 * SECOND_MS;

function sampleRoute(route: RouteLine): TrackPoint[] {
  const { trackPoints } = route;
  const samples = [getEstimatedStartPoint(route) ?? trackPoints[0]!];
  for (const point of trackPoints) {
    if (point.timestampMs - samples.at(-1)!.timestampMs >= SAMPLE_INTERVAL_MS) {
      samples.push(point);
    }
  }
  return [...samples, trackPoints.at(-1)!];
}

/**
 * Returns the towns that a route of at least 1 track point passes through, in the order of first
 * entry. A GPS gap visits none, because the car did not follow its straight line.
 */
export async function findTownVisits(route: RouteLine): Promise<TownVisit[]> {
  const samples = sampleRoute(route);
  const visitsByCityId = new Map<string, TownVisit>();
  for (const [index, city] of (await findEnclosingCities(samples)).entries()) {
    if (city && !visitsByCityId.has(city.id)) {
      visitsByCityId.set(city.id, {
        cityId: city.id,
        name: city.name,
        enteredAtMs: samples[index]!.timestampMs,
      });
    }
  }
  return [...visitsByCityId.values()];
}
