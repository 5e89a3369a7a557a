import type { Database } from '../../database/createDatabase';
import { insertCompletedDrive } from '../../database/driveCompletion';
import { getParkingPosition } from '../../database/getParkingPosition';
import { findStoredPlaceId } from '../../database/placeTransfer';
import { listConflictingDrives } from '../../database/transferQueries';
import type { ParsedDrive, SkipReason } from '../../domain/gpx/transferTypes';
import { computeTrackResult } from '../../domain/tracks/computeTrackResult';
import { listNewParts } from '../../domain/tracks/listNewParts';
import type { Drive, DriveResult } from '../../shared/types/drive';

async function resolveDriveResult(
  database: Database,
  parsedDrive: ParsedDrive,
): Promise<DriveResult> {
  const { drive, trackPoints, exportedResult, followsDrive } = parsedDrive;
  if (exportedResult) {
    return {
      ...exportedResult,
      route: { ...exportedResult.route, trackPoints },
    };
  }
  return computeTrackResult(
    parsedDrive,
    followsDrive ? await getParkingPosition(database, drive.startedAtMs) : null,
  );
}

async function insertImportedDrive(
  database: Database,
  parsedDrive: ParsedDrive,
): Promise<Drive> {
  const { drive, links } = parsedDrive;
  // A null ID, as of a place that was merged into a stored one, is assigned by position.
  const storedLinks = links && {
    ...links,
    startPlaceId: await findStoredPlaceId(database, links.startPlaceId),
    endPlaceId: await findStoredPlaceId(database, links.endPlaceId),
  };
  return insertCompletedDrive(
    database,
    { ...drive, ...storedLinks, isImported: true, syncState: 'skipped' },
    await resolveDriveResult(database, parsedDrive),
  );
}

/**
 * Stores the parts of `parsedDrive` that no stored drive covers, each in one transaction.
 * `exportedDriveIds` are the IDs of the Hexmile drives in the same export.
 */
export async function storeParsedDrive(
  database: Database,
  parsedDrive: ParsedDrive,
  exportedDriveIds: ReadonlySet<string>,
): Promise<{ drives: Drive[]; skipReason: SkipReason | null }> {
  const conflicts = await listConflictingDrives(database, parsedDrive.drive);
  if (conflicts.some(({ id }) => id === parsedDrive.drive.id)) {
    return { drives: [], skipReason: 'duplicate' };
  }
  // Two drives of one export can overlap if the phone's clock was set back between them.
  const overlaps = conflicts.filter(
    ({ id }) => !(parsedDrive.exportedResult && exportedDriveIds.has(id)),
  );
  if (overlaps.length === 0) {
    return {
      drives: [await insertImportedDrive(database, parsedDrive)],
      skipReason: null,
    };
  }
  const drives: Drive[] = [];
  for (const part of listNewParts(parsedDrive, overlaps)) {
    drives.push(await insertImportedDrive(database, part));
  }
  return { drives, skipReason: drives.length > 0 ? 'overlap' : 'duplicate' };
}
