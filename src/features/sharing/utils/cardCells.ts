import {
  cellToBoundary,
  getHexagonEdgeLengthAvg,
  gridDisk,
  UNITS,
} from 'h3-js';
import { CELL_RESOLUTION } from '../../../../common/cells';
import type { Coordinate } from '../../../../common/geo';
import { computeMaxCellRadiusM } from '../../../domain/geometry/cellSize';
import { groupCellsByParent } from '../../../domain/geometry/routeCells';
import {
  isCellOutsideZones,
  type PrivacyZone,
} from '../../../domain/places/privacyZones';
import { buildCellFeature } from '../../../shared/map/utils/mapFeatures';
import type { DriveRoute } from '../../../shared/types/drive';
import type { MapFeature } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';

export interface CardCells {
  newCells: MapFeature[];
  repeatedCells: MapFeature[];
  /** The vertices of `newCells` and `repeatedCells`. */
  cellVertices: Coordinate[];
  /** Decorative rings of neighbours, innermost first. They depend on the visible cells only. */
  haloRings: MapFeature[][];
}

const MIN_EDGE_LENGTH_PX = 15;
const MAX_CELL_COUNT = 160;
const HALO_RING_COUNT = 3;
const INNER_HALO_STYLE = { fillOpacity: 0.08, strokeOpacity: 0.24 };
/** Each halo ring has this fraction of the opacity of the ring inside it. */
const HALO_FADE_FACTOR = 0.5;

function getEdgeLengthM(resolution: number): number {
  return getHexagonEdgeLengthAvg(resolution, UNITS.m);
}

/** Returns the finest resolution at which the route's cells are legible and few enough. */
function selectResolution(cellCount: number, metersPerPixel: number): number {
  const minEdgeLengthM = Math.max(
    MIN_EDGE_LENGTH_PX * metersPerPixel,
    (getEdgeLengthM(CELL_RESOLUTION) * cellCount) / MAX_CELL_COUNT,
  );
  let resolution = CELL_RESOLUTION;
  while (resolution > 0 && getEdgeLengthM(resolution) < minEdgeLengthM) {
    resolution--;
  }
  return resolution;
}

function buildCellFeatures(cellIds: readonly string[]): MapFeature[] {
  return cellIds.map(cellId => buildCellFeature(cellId));
}

/** Returns `Path` props. */
export function getHaloStyle(ringIndex: number) {
  const factor = HALO_FADE_FACTOR ** ringIndex;
  return {
    fillOpacity: INNER_HALO_STYLE.fillOpacity * factor,
    strokeOpacity: INNER_HALO_STYLE.strokeOpacity * factor,
  };
}

export async function buildHaloRings(
  cellIds: readonly string[],
): Promise<MapFeature[][]> {
  const visitedIds = new Set(cellIds);
  const rings: MapFeature[][] = [];
  let ringIds = cellIds;
  while (rings.length < HALO_RING_COUNT) {
    await yieldToEventLoop();
    const neighborIds = new Set(ringIds.flatMap(cellId => gridDisk(cellId, 1)));
    ringIds = [...neighborIds].filter(cellId => !visitedIds.has(cellId));
    ringIds.forEach(cellId => visitedIds.add(cellId));
    rings.push(buildCellFeatures(ringIds));
  }
  return rings;
}

/** Builds the route's cells, or their parents on a long drive, without those that touch a zone. */
export async function buildCardCells(
  { cellIds, newCellIds }: Pick<DriveRoute, 'cellIds' | 'newCellIds'>,
  zones: readonly PrivacyZone[],
  metersPerPixel: number,
): Promise<CardCells> {
  const resolution = selectResolution(cellIds.length, metersPerPixel);
  const cellRadiusM = computeMaxCellRadiusM(resolution);
  const childIdsByCell = groupCellsByParent(cellIds, resolution);
  const visibleIds = [...childIdsByCell.keys()].filter(cellId =>
    isCellOutsideZones(cellId, zones, cellRadiusM),
  );
  const newIds = new Set(newCellIds);
  const isNew = (cellId: string) =>
    childIdsByCell.get(cellId)!.some(childId => newIds.has(childId));

  return {
    newCells: buildCellFeatures(visibleIds.filter(isNew)),
    repeatedCells: buildCellFeatures(
      visibleIds.filter(cellId => !isNew(cellId)),
    ),
    cellVertices: visibleIds
      .flatMap(cellId => cellToBoundary(cellId))
      .map(([latitude, longitude]) => ({ latitude, longitude })),
    haloRings: await buildHaloRings(visibleIds),
  };
}
