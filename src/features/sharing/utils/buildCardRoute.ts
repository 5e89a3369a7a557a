import type { City } from '../../../../common/cities';
import {
  computeBounds,
  type Bounds,
  type Coordinate,
} from '../../../../common/geo';
import { resolveCamera } from '../../../domain/geometry/camera';
import { computeMetersPerPoint } from '../../../domain/geometry/mercator';
import { simplifyPath } from '../../../domain/geometry/simplifyPath';
import type { PrivacyZone } from '../../../domain/places/privacyZones';
import { buildLineFeature } from '../../../shared/map/utils/mapFeatures';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type { EntryRoute } from '../../../shared/types/history';
import type { MapFeature } from '../../../shared/types/map';
import { mapInBatches } from '../../../shared/utils/mapInBatches';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildCardCells, type CardCells } from './cardCells';
import { CARD_CONTENT_WIDTH_PX } from './cardLayout';
import { downsamplePoints } from './sampleLines';
import { selectVisibleRoute, type VisibleRoute } from './selectVisibleRoute';
import { findCardTowns } from './townLabels';

/** The visible part of a route. A card receives nothing else of it. */
export interface CardRoute
  extends CardCells, Pick<VisibleRoute, 'isMiddleThird'> {
  lines: MapFeature[];
  gaps: MapFeature[];
  /** The vertices of `lines` and `gaps`. */
  lineVertices: Coordinate[];
  /** Null if too few points remain for a chart. */
  elevationProfile: ElevationPoint[] | null;
  /** The towns that may receive a label. */
  towns: City[];
}

/** Removes GPS noise, which the card of a short drive would magnify. */
const MIN_TOLERANCE_M = 6;
const TOLERANCE_PX = 1.5;
const MIN_PROFILE_POINT_COUNT = 4;
const PATH_BATCH_SIZE = 3;
const SCALE_SAMPLE_COUNT = 200;

/** Estimates the scale of the route on either card. */
function computeMetersPerPixel(bounds: Bounds): number {
  const size = { width: CARD_CONTENT_WIDTH_PX, height: CARD_CONTENT_WIDTH_PX };
  const { center, zoom } = resolveCamera({ bounds }, size);
  return computeMetersPerPoint(center.latitude, zoom);
}

/** Runs each step in its own task, so that a long route does not delay touches. */
export async function buildCardRoute(
  route: EntryRoute,
  zones: readonly PrivacyZone[],
): Promise<CardRoute> {
  await yieldToEventLoop();
  const { linePaths, gapPaths, cellIds, elevationProfile, isMiddleThird } =
    await selectVisibleRoute(route, zones);

  await yieldToEventLoop();
  const trackBounds = computeBounds(
    route.legs.flatMap(leg =>
      downsamplePoints(leg.trackPoints, SCALE_SAMPLE_COUNT),
    ),
  );
  const metersPerPixel = trackBounds ? computeMetersPerPixel(trackBounds) : 0;
  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_PX * metersPerPixel);
  const simplifiedPaths = await mapInBatches(
    linePaths,
    PATH_BATCH_SIZE,
    paths => paths.map(path => simplifyPath(path, toleranceM)),
  );

  await yieldToEventLoop();
  const lineVertices = [...simplifiedPaths, ...gapPaths].flat();
  const visibleBounds = computeBounds(lineVertices);
  // A town would locate the middle third.
  const towns =
    visibleBounds && !isMiddleThird
      ? await findCardTowns(visibleBounds, zones)
      : [];

  await yieldToEventLoop();
  return {
    lines: simplifiedPaths.map(buildLineFeature),
    gaps: gapPaths.map(buildLineFeature),
    lineVertices,
    towns,
    elevationProfile:
      elevationProfile.length < MIN_PROFILE_POINT_COUNT
        ? null
        : elevationProfile,
    isMiddleThird,
    ...(await buildCardCells({ ...route, cellIds }, zones, metersPerPixel)),
  };
}
