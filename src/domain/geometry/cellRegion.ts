import { VIEWPORT_PARENT_DEPTH } from '../../../common/cells';
import { wrapDegrees, type Bounds } from '../../../common/geo';
import type { MapViewport } from '../../shared/types/map';
import { computeCovering } from './cellCovering';
import { selectResolution } from './cellSize';

/** The cells of `resolution` under `ancestorIds`. All ancestors have the same resolution. */
export interface CellRegion {
  ancestorIds: string[];
  resolution: number;
}

export const MAX_POLYGON_COUNT = 1200;

/** One polygon is reserved for the selected cell. */
const MAX_DRAWN_CELL_COUNT = MAX_POLYGON_COUNT - 1;

// Edge lengths are in screen points.
const MIN_LOCAL_EDGE_LENGTH = 3;
/** All drivers together can hold every cell in view, so this also limits the size of a download. */
const MIN_SEASON_EDGE_LENGTH = 6;
/** Larger ancestors are fewer to compute and query, but extend further beyond the viewport. */
const MIN_COARSE_ANCESTOR_EDGE_LENGTH = 120;
const MIN_FINE_ANCESTOR_EDGE_LENGTH = 32;

/** Cells are read this fraction of the viewport beyond each edge, so that a pan uncovers no gap. */
const OVERSCAN_FRACTION = 0.5;

function expandBounds({ west, south, east, north }: Bounds): Bounds {
  const longitudeMarginDeg = (east - west) * OVERSCAN_FRACTION;
  const latitudeMarginDeg = (north - south) * OVERSCAN_FRACTION;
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
      expandBounds(viewport.bounds),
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
      viewport.bounds,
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
  // Only a view far larger than a phone's has more ancestors than the limit.
  return {
    ancestorIds: ancestorIds.slice(0, MAX_DRAWN_CELL_COUNT),
    resolution: ancestorResolution,
  };
}
