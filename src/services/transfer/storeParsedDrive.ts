import type { Database } from '../../database/createDatabase';
import { insertCompletedDrive } from '../../database/driveCompletion';
import { listConflictingDriveIds } from '../../database/transferQueries';
import type { ParsedDrive } from '../../domain/gpx/transferTypes';
import { computeDriveResult } from '../../domain/statistics/computeDriveResult';
import type { Drive, DriveResult } from '../../shared/types/drive';

async function isDuplicate(
  database: Database,
  { drive, exportedResult }: ParsedDrive,
  exportedDriveIds: ReadonlySet<string>,
): Promise<boolean> {
  // Two drives of one export can overlap if the phone's clock was set back between them.
  const isOtherExportedDrive = (driveId: string) =>
    exportedResult !== null &&
    driveId !== drive.id &&
    exportedDriveIds.has(driveId);
  const conflictingIds = await listConflictingDriveIds(database, drive);
  return !conflictingIds.every(isOtherExportedDrive);
}

async function resolveDriveResult({
  drive,
  trackPoints,
  exportedResult,
}: ParsedDrive): Promise<DriveResult> {
  return exportedResult
    ? { ...exportedResult, route: { ...exportedResult.route, trackPoints } }
    : computeDriveResult({ trackPoints, activitySamples: [] }, drive.startMode);
}

/**
 * Stores the drive in one transaction, or returns null if it is a duplicate. `exportedDriveIds`
 * are the IDs of the Hexmile drives in the same file.
 */
export async function storeParsedDrive(
  database: Database,
  parsedDrive: ParsedDrive,
  exportedDriveIds: ReadonlySet<string>,
): Promise<Drive | null> {
  if (await isDuplicate(database, parsedDrive, exportedDriveIds)) {
    return null;
  }
  return insertCompletedDrive(
    database,
    { ...parsedDrive.drive, isImported: true, syncState: 'skipped' },
    await resolveDriveResult(parsedDrive),
  );
}
