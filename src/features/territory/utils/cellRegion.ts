// Edge lengths and margins are in screen points.
import { getHexagonEdgeLengthAvg, UNITS } from 'h3-js';
import {
  CELL_RESOLUTION,
  VIEWPORT_PARENT_DEPTH,
} from '../../../../common/cells';
import { wrapDegrees, type Bounds } from '../../../../common/geo';
import type { MapViewport } from '../../../shared/types/map';
import { clamp } from '../../../shared/utils/clamp';
import { computeMetersPerPoint } from '../../maps/utils/mercator';
import { computeCovering } from './cellCovering';

/** The cells of `resolution` under `ancestorIds`. All ancestors have the same resolution. */
export interface CellRegion {
  ancestorIds: string[];
  resolution: number;
}

export const MAX_POLYGON_COUNT = 1200;

/** One polygon is reserved for the selected cell. */
const MAX_DRAWN_CELL_COUNT = MAX_POLYGON_COUNT - 1;
const MIN_LOCAL_EDGE_LENGTH = 3;
/** All drivers together can hold every cell in view, so this also limits the size of a download. */
const MIN_SEASON_EDGE_LENGTH = 6;
/** Larger ancestors are fewer to compute and query, but extend further beyond the viewport. */
const MIN_COARSE_ANCESTOR_EDGE_LENGTH = 120;
const MIN_FINE_ANCESTOR_EDGE_LENGTH = 28;
/** Cells are read this fraction of the viewport beyond each edge, so that a pan uncovers no gap. */
const LOCAL_OVERSCAN_FRACTION = 0.5;
const SEASON_OVERSCAN_FRACTION = 0.1;

/** Returns the finest resolution whose average edge measures `minEdgeLength` throughout `viewport`. */
function selectResolution(
  { bounds, zoom }: MapViewport,
  minEdgeLength: number,
): number {
  // The Mercator projection draws cells smallest at the latitude nearest to the equator.
  const metersPerPoint = computeMetersPerPoint(
    clamp(0, bounds.south, bounds.north),
    zoom,
  );
  let resolution = CELL_RESOLUTION;
  while (
    resolution > 0 &&
    getHexagonEdgeLengthAvg(resolution, UNITS.m) <
      minEdgeLength * metersPerPoint
  ) {
    resolution--;
  }
  return resolution;
}

function expandBounds(
  { west, south, east, north }: Bounds,
  fraction: number,
): Bounds {
  const longitudeMarginDeg = (east - west) * fraction;
  const latitudeMarginDeg = (north - south) * fraction;
  const expandedWest = wrapDegrees(west - longitudeMarginDeg);
  return {
    west: expandedWest,
    south: Math.max(-90, south - latitudeMarginDeg),
    east: expandedWest + east - west + 2 * longitudeMarginDeg,
    north: Math.min(90, north + latitudeMarginDeg),
  };
}

/** Returns the most detailed region that the all-time map draws for `viewport`. */
export function computeLocalRegion(viewport: MapViewport): CellRegion {
  return {
    ancestorIds: computeCovering(
      expandBounds(viewport.bounds, LOCAL_OVERSCAN_FRACTION),
      selectResolution(viewport, MIN_COARSE_ANCESTOR_EDGE_LENGTH),
    ),
    resolution: selectResolution(viewport, MIN_LOCAL_EDGE_LENGTH),
  };
}

/** Returns the region that the season map downloads. `ancestorIds` are the API's `parentIds`. */
export function computeSeasonRegion(viewport: MapViewport): CellRegion {
  const resolution = Math.max(
    VIEWPORT_PARENT_DEPTH,
    selectResolution(viewport, MIN_SEASON_EDGE_LENGTH),
  );
  return {
    ancestorIds: computeCovering(
      expandBounds(viewport.bounds, SEASON_OVERSCAN_FRACTION),
      resolution - VIEWPORT_PARENT_DEPTH,
    ),
    resolution,
  };
}

/**
 * Reduces `region` until it has at most MAX_DRAWN_CELL_COUNT held cells: first to the visible area,
 * then to coarser resolutions. `countCells` may stop counting at `maxCount`.
 */
export async function limitRegion(
  region: CellRegion,
  viewport: MapViewport,
  countCells: (region: CellRegion, maxCount: number) => Promise<number>,
): Promise<CellRegion> {
  const isWithinLimit = async (candidate: CellRegion) =>
    (await countCells(candidate, MAX_DRAWN_CELL_COUNT + 1)) <=
    MAX_DRAWN_CELL_COUNT;

  if (await isWithinLimit(region)) {
    return region;
  }
  const ancestorResolution = selectResolution(
    viewport,
    MIN_FINE_ANCESTOR_EDGE_LENGTH,
  );
  const ancestorIds = computeCovering(viewport.bounds, ancestorResolution);
  for (
    let resolution = region.resolution;
    resolution > ancestorResolution;
    resolution--
  ) {
    if (await isWithinLimit({ ancestorIds, resolution })) {
      return { ancestorIds, resolution };
    }
  }
  return {
    ancestorIds: ancestorIds.slice(0, MAX_DRAWN_CELL_COUNT),
    resolution: ancestorResolution,
  };
}
