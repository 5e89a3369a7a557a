import {
  computeBounds,
  type Bounds,
  type Coordinate,
} from '../../../../common/geo';
import { resolveCamera } from '../../../domain/geometry/camera';
import { computeMetersPerPoint } from '../../../domain/geometry/mercator';
import { simplifyPath } from '../../../domain/geometry/simplifyPath';
import { splitTrack } from '../../../domain/geometry/splitTrack';
import {
  computePrivacyZones,
  isOutsideZones,
} from '../../../domain/places/privacyZones';
import { buildLineFeature } from '../../../shared/map/utils/mapFeatures';
import type { DriveRoute } from '../../../shared/types/drive';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { MapFeature } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildCardCells, type CardCells } from './cardCells';
import { CARD_CONTENT_WIDTH_PX } from './cardLayout';
import { clipPaths } from './clipPaths';

/** The part of a route that is outside its privacy zones. A card receives nothing else of it. */
export interface CardRoute extends CardCells {
  lines: MapFeature[];
  gaps: MapFeature[];
  /** The vertices of `lines` and `gaps`. */
  lineVertices: Coordinate[];
  /** Null if too few points remain for a chart. */
  elevationProfile: ElevationPoint[] | null;
}

/** Removes GPS noise, which the card of a short drive would magnify. */
const MIN_TOLERANCE_M = 6;
const TOLERANCE_PX = 1.5;
const MIN_PROFILE_POINT_COUNT = 4;

/** Estimates the scale of the route on either card. */
function computeMetersPerPixel(bounds: Bounds): number {
  const size = { width: CARD_CONTENT_WIDTH_PX, height: CARD_CONTENT_WIDTH_PX };
  const { center, zoom } = resolveCamera({ bounds }, size);
  return computeMetersPerPoint(center.latitude, zoom);
}

/** Runs each step in its own task, so that a long route does not delay touches. */
export async function buildCardRoute(
  route: DriveRoute,
  driveId: string,
): Promise<CardRoute> {
  const { trackPoints } = route;
  await yieldToEventLoop();
  const zones = computePrivacyZones(trackPoints, driveId);
  const trackBounds = computeBounds(trackPoints);
  const metersPerPixel = trackBounds ? computeMetersPerPixel(trackBounds) : 0;
  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_PX * metersPerPixel);
  const { segments, gaps } = splitTrack(trackPoints);
  const linePaths = clipPaths(
    segments.map(segment => simplifyPath(segment, toleranceM)),
    zones,
  );
  const gapPaths = clipPaths(
    gaps.map(gap => [gap.from, gap.to]),
    zones,
  );
  const profile = route.elevationProfile.filter(point =>
    isOutsideZones(point, zones),
  );

  await yieldToEventLoop();
  return {
    lines: linePaths.map(buildLineFeature),
    gaps: gapPaths.map(buildLineFeature),
    lineVertices: [...linePaths, ...gapPaths].flat(),
    elevationProfile: profile.length < MIN_PROFILE_POINT_COUNT ? null : profile,
    ...(await buildCardCells(route, zones, metersPerPixel)),
  };
}
