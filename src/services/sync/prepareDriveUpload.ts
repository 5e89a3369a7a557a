import type { DriveUpload } from '../../../common/api';
import type { Database } from '../../database/createDatabase';
import { getDriveRoute } from '../../database/driveQueries';
import { resolveDrivePlaces } from '../../database/placeAssignment';
import { computeRouteCells } from '../../domain/geometry/computeRouteCells';
import { getDriveEndpoints } from '../../domain/places/driveEndpoints';
import {
  getEffectiveZoneSize,
  type ZoneSettings,
} from '../../domain/places/privacyZones';
import { selectPublicCellIds } from '../../domain/places/selectPublicCellIds';
import type { Drive } from '../../shared/types/drive';
import { buildDriveUpload } from './buildDriveUpload';

interface PreparedUpload {
  body: DriveUpload;
  /** The number of cells that `body` leaves out for privacy. */
  privateCellCount: number;
}

/** Builds the upload of `drive` from its public cells. Returns null if the drive was deleted. */
export async function prepareDriveUpload(
  database: Database,
  drive: Drive,
  settings: ZoneSettings,
): Promise<PreparedUpload | null> {
  const places = await resolveDrivePlaces(database, drive.id);
  const route = await getDriveRoute(database, drive.id);
  if (!places || !route) {
    return null;
  }
  const hasStartZone = getEffectiveZoneSize(places[0], settings) !== 'off';
  // The straight row of an estimated start points at the parking position.
  const cellIds =
    route.estimatedStart && hasStartZone
      ? computeRouteCells(route.trackPoints)
      : route.cellIds;
  const publicCellIds = selectPublicCellIds(
    { cellIds, endpoints: getDriveEndpoints(route), places },
    settings,
  );
  return {
    body: buildDriveUpload(drive, publicCellIds),
    privateCellCount: route.cellIds.length - publicCellIds.length,
  };
}
