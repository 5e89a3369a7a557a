import { computeBounds } from '../../../../common/geo';
import type { DriveRoute } from '../../../shared/types/drive';
import type { CameraTarget, MapSource } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import {
  buildRouteCellSource,
  buildRouteSources,
} from '../../maps/utils/routeSources';

export interface RouteMap extends Pick<
  DriveRoute,
  'events' | 'elevationProfile'
> {
  sources: MapSource[];
  /** Shows the whole route. */
  overviewTarget: CameraTarget;
}

/** Runs each step in its own task, so that a long route does not delay touches. */
export async function buildRouteMap(route: DriveRoute): Promise<RouteMap> {
  const { trackPoints, events, elevationProfile } = route;
  await yieldToEventLoop();
  const bounds = computeBounds(trackPoints);
  if (!bounds) {
    throw new Error('route.trackPoints is empty');
  }
  const lineSources = buildRouteSources(trackPoints);
  await yieldToEventLoop();
  return {
    sources: [buildRouteCellSource(route), ...lineSources],
    overviewTarget: { bounds },
    events,
    elevationProfile,
  };
}
