import { findCityById } from '../../../../common/cities';
import { listCoveringCellIds } from '../../../database/cellQueries';
import type { Queryable } from '../../../database/createDatabase';
import { getDriveCells } from '../../../database/driveQueries';
import type { CameraTarget } from '../../../shared/types/map';
import { MIN_ZOOM } from '../../maps/utils/camera';
import { computeCellBounds, MAX_BOUNDS_CELL_COUNT } from '../utils/cellBounds';
import { listRecentDrives } from './listRecentDrives';

/** Shows a few kilometres, with single cells that are large enough to tap. */
export const DISTRICT_ZOOM = 12;

export const WORLD_TARGET: CameraTarget = {
  center: { latitude: 25, longitude: 10 },
  zoom: MIN_ZOOM,
};

/** Returns null if `cellIds` is empty. */
export function createCellTarget(
  cellIds: readonly string[],
): CameraTarget | null {
  const bounds = computeCellBounds(cellIds);
  return bounds && { bounds, maxZoom: DISTRICT_ZOOM };
}

/** Fits every held cell. Returns null if there is none. */
export async function readTerritoryTarget(
  database: Queryable,
): Promise<CameraTarget | null> {
  return createCellTarget(
    await listCoveringCellIds(database, MAX_BOUNDS_CELL_COUNT),
  );
}

async function readLatestDriveTarget(
  database: Queryable,
): Promise<CameraTarget | null> {
  const [drive] = await listRecentDrives(database);
  const cells = drive && (await getDriveCells(database, drive.id));
  return createCellTarget(cells?.cellIds ?? []);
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
  homeCityId: string | null,
): Promise<CameraTarget> {
  return (
    (await readLatestDriveTarget(database)) ??
    (await readTerritoryTarget(database)) ??
    (await readCityTarget(homeCityId)) ??
    WORLD_TARGET
  );
}
