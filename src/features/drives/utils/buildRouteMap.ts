import { computeBounds } from '../../../../common/geo';
import {
  buildRouteCellSource,
  buildRouteSources,
  listLegVertices,
  simplifyLeg,
} from '../../../shared/map/utils/routeSources';
import type { EntryRoute } from '../../../shared/types/history';
import type { CameraTarget, MapSource } from '../../../shared/types/map';
import { mapInBatches } from '../../../shared/utils/mapInBatches';
import { sumNumbers } from '../../../shared/utils/numbers';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';

export interface RouteMap extends Pick<
  EntryRoute,
  'events' | 'elevationProfile'
> {
  sources: MapSource[];
  /** Shows the whole route. */
  overviewTarget: CameraTarget;
}

/** Keeps the route above the notice and the button in a map's bottom corners. */
const BOTTOM_MARGIN_FRACTION = 0.2;

/** Runs each leg and step in its own task, so that a long route does not delay touches. */
export async function buildRouteMap(route: EntryRoute): Promise<RouteMap> {
  const { events, elevationProfile } = route;
  const pointCount = sumNumbers(route.legs.map(leg => leg.trackPoints.length));
  const legs = await mapInBatches(route.legs, 1, batch =>
    batch.map(leg => simplifyLeg(leg, pointCount)),
  );
  const bounds = computeBounds(listLegVertices(legs));
  if (!bounds) {
    throw new Error('route.legs have no track points');
  }
  const south =
    bounds.south - BOTTOM_MARGIN_FRACTION * (bounds.north - bounds.south);
  const lineSources = buildRouteSources(...legs);
  await yieldToEventLoop();
  return {
    sources: [buildRouteCellSource(route), ...lineSources],
    overviewTarget: { bounds: { ...bounds, south } },
    events,
    elevationProfile,
  };
}
