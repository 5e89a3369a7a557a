import { findCityById } from '../../../common/cities';
import type { Bounds } from '../../../common/geo';
import { listCoveringCells } from '../../database/cellQueries';
import type { Queryable } from '../../database/createDatabase';
import { getDriveCells, listRecentDrives } from '../../database/driveQueries';
import { MIN_ZOOM } from '../../domain/geometry/camera';
import {
  computeCellBounds,
  MAX_BOUNDS_CELL_COUNT,
} from '../../domain/geometry/cellBounds';
import {
  groupTerritories,
  sortByCellCount,
  type WeightedCell,
} from '../../domain/geometry/territories';
import { spacing } from '../../shared/constants/theme';
import type { CameraTarget } from '../../shared/types/map';

/** `drive` fits the whole of the latest drive. `cells` may crop it to keep single cells tappable. */
export type FitMode = 'drive' | 'cells';

/** Shows a few kilometres, with single cells that are large enough to tap. */
export const DISTRICT_ZOOM = 12;

export const WORLD_TARGET: CameraTarget = {
  center: { latitude: 25, longitude: 10 },
  zoom: MIN_ZOOM,
};

const FIT_OPTIONS = { padding: spacing.md, maxZoom: DISTRICT_ZOOM };

/** About 7 km of route. */
const SECTION_CELL_COUNT = 32;
/** About 35 km of route. A section of a longer drive would show a single rural road. */
const MAX_CROPPED_CELL_COUNT = 150;

function selectMiddleSection(cellIds: string[]): string[] {
  const startIndex = Math.max(
    0,
    Math.floor((cellIds.length - SECTION_CELL_COUNT) / 2),
  );
  return cellIds.slice(startIndex, startIndex + SECTION_CELL_COUNT);
}

/** Returns null if `cellIds` is empty. */
export function createCellTarget(
  cellIds: readonly string[],
): CameraTarget | null {
  const bounds = computeCellBounds(cellIds);
  return bounds && { ...FIT_OPTIONS, bounds };
}

/** `cells` must not be empty. */
function computeCoveringBounds(cells: readonly WeightedCell[]): Bounds {
  return computeCellBounds(cells.map(cell => cell.cellId))!;
}

/**
 * Fits every held cell. A view that is too small for that shows the territory with the most cells,
 * or else its densest part. Returns null if no cell is held.
 */
export async function readTerritoryTarget(
  database: Queryable,
): Promise<CameraTarget | null> {
  const cells = await listCoveringCells(database, MAX_BOUNDS_CELL_COUNT);
  const [largestTerritory] = groupTerritories(cells);
  if (!largestTerritory) {
    return null;
  }
  const territoryCells = await listCoveringCells(
    database,
    MAX_BOUNDS_CELL_COUNT,
    largestTerritory.cellIds,
  );
  const densestCells = sortByCellCount(territoryCells).slice(0, 1);
  return {
    ...FIT_OPTIONS,
    bounds: computeCoveringBounds(cells),
    fallbackBounds: [territoryCells, densestCells].map(computeCoveringBounds),
  };
}

async function readLatestDriveTarget(
  database: Queryable,
  fitMode: FitMode,
): Promise<CameraTarget | null> {
  const [drive] = await listRecentDrives(database);
  const cells = drive && (await getDriveCells(database, drive.id));
  const cellIds = cells?.cellIds ?? [];
  const isCropped =
    fitMode === 'cells' && cellIds.length <= MAX_CROPPED_CELL_COUNT;
  return createCellTarget(isCropped ? selectMiddleSection(cellIds) : cellIds);
}

async function readCityTarget(
  cityId: string | null,
): Promise<CameraTarget | null> {
  const city = cityId === null ? null : await findCityById(cityId);
  return city ? { center: city, zoom: DISTRICT_ZOOM } : null;
}

/** Returns the first that exists of the latest drive, the held cells, the home city and the world. */
export async function readDefaultTarget(
  database: Queryable,
  fitMode: FitMode,
  homeCityId: string | null,
): Promise<CameraTarget> {
  return (
    (await readLatestDriveTarget(database, fitMode)) ??
    (await readTerritoryTarget(database)) ??
    (await readCityTarget(homeCityId)) ??
    WORLD_TARGET
  );
}
