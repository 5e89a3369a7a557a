import type { Coordinate } from '../../../../common/geo';
import {
  groupCellsByParent,
  selectRouteCellResolution,
} from '../../../domain/geometry/routeCells';
import {
  selectToleranceM,
  simplifyPath,
} from '../../../domain/geometry/simplifyPath';
import {
  splitRoute,
  type RouteTrack,
} from '../../../domain/geometry/splitTrack';
import { colors } from '../../constants/theme';
import type { DriveRoute } from '../../types/drive';
import type { LineLayer, MapSource } from '../../types/map';
import { buildCellSource } from './cellSource';
import { buildLineFeature, buildPointFeature } from './mapFeatures';

/** A leg with the paths that a map draws. */
export interface SimplifiedLeg extends RouteTrack {
  linePaths: Coordinate[][];
  gapPaths: Coordinate[][];
}

export const ROUTE_WIDTH = 2.5;
const STREET_ZOOM = 16;
const NEW_CELL_STYLE = { fillOpacity: 0.4, outlineOpacity: 0.8 };
const REPEATED_CELL_STYLE = { fillOpacity: 0.17, outlineOpacity: 0.45 };

/** Returns the halo, casing and core of a route line. */
export function buildRouteLayers(
  sourceId: string,
  wideningZoom: number,
): LineLayer[] {
  const line = { type: 'line', color: colors.accent, wideningZoom } as const;
  return [
    {
      ...line,
      id: `${sourceId}-halo`,
      width: ROUTE_WIDTH * 3.5,
      opacity: 0.14,
    },
    {
      ...line,
      id: `${sourceId}-casing`,
      width: ROUTE_WIDTH + 2,
      color: colors.background,
    },
    { ...line, id: `${sourceId}-core`, width: ROUTE_WIDTH },
  ];
}

/** Builds a ring at the start of `path` and a dot at its end. */
export function buildEndpointSources(path: readonly Coordinate[]): MapSource[] {
  return [
    {
      id: 'route-start',
      features: path.slice(0, 1).map(start => buildPointFeature(start)),
      layers: [
        {
          id: 'route-start-ring',
          type: 'circle',
          radius: 4,
          color: colors.background,
          stroke: { color: colors.textPrimary, width: 2.5 },
        },
      ],
    },
    {
      id: 'route-end',
      features: path.slice(-1).map(end => buildPointFeature(end)),
      layers: [
        {
          id: 'route-end-dot',
          type: 'circle',
          radius: 5.5,
          color: colors.textPrimary,
          stroke: { color: colors.background, width: 1.5 },
        },
      ],
    },
  ];
}

/** Builds a small dot at the end of each leg but the last. */
export function buildStopSources(legs: readonly RouteTrack[]): MapSource[] {
  const stops = legs.slice(0, -1).map(leg => leg.trackPoints.at(-1)!);
  const source: MapSource = {
    id: 'route-stops',
    features: stops.map(stop => buildPointFeature(stop)),
    layers: [
      {
        id: 'route-stops-dots',
        type: 'circle',
        radius: 3.5,
        color: colors.textPrimary,
        stroke: { color: colors.background, width: 2 },
      },
    ],
  };
  return stops.length > 0 ? [source] : [];
}

/** `routePointCount` is the number of track points in all legs of the route. */
export function simplifyLeg(
  leg: RouteTrack,
  routePointCount = leg.trackPoints.length,
): SimplifiedLeg {
  const { segments, unmeasuredLines } = splitRoute(leg);
  const toleranceM = selectToleranceM(routePointCount);
  return {
    ...leg,
    linePaths: segments.map(segment => simplifyPath(segment, toleranceM)),
    gapPaths: unmeasuredLines,
  };
}

/** Returns the vertices of `legs` in driving order. */
export function listLegVertices(legs: readonly SimplifiedLeg[]): Coordinate[] {
  return legs.flatMap(({ estimatedStart, linePaths }) =>
    [estimatedStart ?? [], ...linePaths].flat(),
  );
}

/** Builds the dashed estimated starts and GPS gaps, the lines, the stops and the endpoints, in that order. */
export function buildRouteSources(...legs: SimplifiedLeg[]): MapSource[] {
  const gapSource: MapSource = {
    id: 'route-gaps',
    features: legs.flatMap(leg => leg.gapPaths).map(buildLineFeature),
    layers: [
      {
        id: 'route-gaps-dashes',
        type: 'line',
        color: colors.accent,
        opacity: 0.8,
        width: 2,
        dashPattern: [2, 2],
      },
    ],
  };
  const lineSource: MapSource = {
    id: 'route',
    features: legs
      .flatMap(leg => leg.linePaths)
      .filter(path => path.length > 1)
      .map(buildLineFeature),
    layers: buildRouteLayers('route', STREET_ZOOM),
  };
  return [
    gapSource,
    lineSource,
    ...buildStopSources(legs),
    ...buildEndpointSources(listLegVertices(legs)),
  ];
}

/** Builds the cells of a drive. Those that it added to the all-time map are brighter. */
export function buildRouteCellSource({
  cellIds,
  newCellIds,
}: Pick<DriveRoute, 'cellIds' | 'newCellIds'>): MapSource {
  const resolution = selectRouteCellResolution(cellIds.length);
  const newIds = new Set(newCellIds);
  return buildCellSource(
    'route-cells',
    [...groupCellsByParent(cellIds, resolution)].map(([cellId, childIds]) => ({
      cellId,
      color: colors.ownCellColor,
      ...(childIds.some(id => newIds.has(id))
        ? NEW_CELL_STYLE
        : REPEATED_CELL_STYLE),
    })),
  );
}
