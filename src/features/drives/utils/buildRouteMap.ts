import { computeBounds } from '../../../../common/geo';
import { getRoutePath } from '../../../domain/geometry/routePath';
import {
  buildRouteCellSource,
  buildRouteSources,
} from '../../../shared/map/utils/routeSources';
import type { EntryRoute } from '../../../shared/types/history';
import type { CameraTarget, MapSource } from '../../../shared/types/map';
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

/** Runs each step in its own task, so that a long route does not delay touches. */
export async function buildRouteMap(route: EntryRoute): Promise<RouteMap> {
  const { events, elevationProfile } = route;
  await yieldToEventLoop();
  const bounds = computeBounds(route.legs.flatMap(getRoutePath));
  if (!bounds) {
    throw new Error('route.legs have no track points');
  }
  const south =
    bounds.south - BOTTOM_MARGIN_FRACTION * (bounds.north - bounds.south);
  const lineSources = buildRouteSources(...route.legs);
  await yieldToEventLoop();
  return {
    sources: [buildRouteCellSource(route), ...lineSources],
    overviewTarget: { bounds: { ...bounds, south } },
    events,
    elevationProfile,
  };
}
