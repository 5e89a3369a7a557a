import {
  findLargestCitiesInBounds,
  type City,
} from '../../../../common/cities';
import type { Bounds } from '../../../../common/geo';
import {
  computeViewport,
  resolveCamera,
  type Projection,
} from '../../../domain/geometry/camera';
import type { Point } from '../../../domain/geometry/mercator';
import {
  isOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import {
  layOutCityLabels,
  type CityLabel,
  type LabelOptions,
} from '../../../shared/map/utils/cityLabels';
import type { MapInsets } from '../../../shared/types/map';
import { CARD_CONTENT_WIDTH_PX, convertInsetsToBox } from './cardLayout';
import { computeMinDistancePx, downsamplePoints } from './sampleLines';
import { estimateWidthEm } from './titleLayout';

export const TOWN_LABEL_PX = { fontSize: 32, height: 46, sidePadding: 14 };

export const TOWN_LABEL_OPTIONS: LabelOptions = {
  height: TOWN_LABEL_PX.height,
  estimateWidth: name =>
    estimateWidthEm(name) * TOWN_LABEL_PX.fontSize +
    2 * TOWN_LABEL_PX.sidePadding,
  dotClearances: [16, 32, 52],
  labelClearance: 44,
  obstacleClearance: 20,
  canCoverObstacles: false,
  maxCount: 5,
};

const CANDIDATE_COUNT = 150;
const RANKING_SAMPLE_COUNT = 60;
/** Added to each distance, so that a village on the route does not outrank a city beside it. */
const DISTANCE_OFFSET_PX = 12;
/** A more distant town says little about where the route is. */
const MAX_ROUTE_DISTANCE_PX = 260;

/** Returns the largest towns in the square around `bounds`, without those in one of `zones`. */
export async function findCardTowns(
  bounds: Bounds,
  zones: readonly PrivacyZone[],
): Promise<City[]> {
  const size = { width: CARD_CONTENT_WIDTH_PX, height: CARD_CONTENT_WIDTH_PX };
  const viewport = computeViewport(resolveCamera({ bounds }, size), size);
  const towns = await findLargestCitiesInBounds(
    viewport.bounds,
    CANDIDATE_COUNT,
  );
  return towns.filter(town => isOutsideZones(town, zones));
}

/** Labels a few of `towns` inside `insetsPx`, clear of `routePoints`. Large and near towns come first. */
export function layOutRouteLabels(
  towns: readonly City[],
  routePoints: readonly Point[],
  projection: Projection,
  insetsPx: MapInsets,
): CityLabel[] {
  const rankingSamples = downsamplePoints(routePoints, RANKING_SAMPLE_COUNT);
  const rankedTowns = towns
    .flatMap(town => {
      const dot = projection.project(town);
      const distancePx = computeMinDistancePx(dot, rankingSamples);
      const score =
        (distancePx + DISTANCE_OFFSET_PX) / Math.sqrt(town.population);
      return distancePx <= MAX_ROUTE_DISTANCE_PX ? { town, score } : [];
    })
    .sort((a, b) => a.score - b.score)
    .map(({ town }) => town);
  return layOutCityLabels(
    rankedTowns,
    projection,
    convertInsetsToBox(insetsPx),
    routePoints,
    TOWN_LABEL_OPTIONS,
  );
}
