import { listDeletedDrives } from '../../src/database/deletedDriveRepository';
import {
  getDriveRoute,
  listDrivesByStatus,
} from '../../src/database/driveQueries';
import {
  cellRollups,
  driveTowns,
  localCells,
  places,
  trips,
} from '../../src/database/schema';
import { getLifetimeTotals } from '../../src/database/totalsRepository';
import { listExportableDriveIds } from '../../src/database/transferQueries';
import type { TransferOptions } from '../../src/domain/gpx/transferTypes';
import {
  exportPart,
  exportSingleDrive,
} from '../../src/services/transfer/exportDrives';
import { importDrives } from '../../src/services/transfer/importDrives';
import type { TestPlatform } from './createTestPlatform';

type FileContent = string | Uint8Array;

export function readSharedText({ shareSheet }: TestPlatform): string {
  return Buffer.from(shareSheet.sharedFiles.at(-1)!.bytes).toString();
}

/** Returns the text of each part of a full export. */
export async function exportAllParts(
  platform: TestPlatform,
  options?: TransferOptions & { partSizeBytes?: number },
): Promise<string[]> {
  const parts: string[] = [];
  let driveIds = await listExportableDriveIds(platform.database);
  do {
    const result = await exportPart(platform, driveIds, {
      ...options,
      fileName: 'drives.gpx',
    });
    driveIds = result.remainingDriveIds;
    parts.push(readSharedText(platform));
  } while (driveIds.length > 0);
  return parts;
}

export async function exportAllDrives(
  platform: TestPlatform,
  options?: TransferOptions,
): Promise<string> {
  return (await exportAllParts(platform, options))[0]!;
}

export async function exportOneDrive(
  platform: TestPlatform,
  driveId: string,
): Promise<string> {
  await exportSingleDrive(platform, driveId, 'drive.gpx');
  return readSharedText(platform);
}

/** The files are named 1.gpx, 2.gpx and so on. */
export function setPickedFiles(
  { filePicker }: TestPlatform,
  ...contents: FileContent[]
): void {
  filePicker.selectFiles = async () =>
    contents.map((content, index) => ({
      name: `${index + 1}.gpx`,
      bytes: new Uint8Array(Buffer.from(content)),
    }));
}

export async function importFiles(
  platform: TestPlatform,
  contents: FileContent[],
  options?: TransferOptions,
) {
  setPickedFiles(platform, ...contents);
  return importDrives(platform, await platform.filePicker.pickFiles(), options);
}

export function importFile(
  platform: TestPlatform,
  content: FileContent,
  options?: TransferOptions,
) {
  return importFiles(platform, [content], options);
}

/** Returns what importing a track writes, without the random IDs of places. */
export async function readStoredData({ database }: TestPlatform) {
  const drives = await listDrivesByStatus(database, 'done');
  return {
    drives: drives.map(({ startPlaceId, endPlaceId, ...drive }) => ({
      ...drive,
      hasPlaces: startPlaceId !== null && endPlaceId !== null,
    })),
    routes: await Promise.all(
      drives.map(async drive => (await getDriveRoute(database, drive.id))!),
    ),
    cells: await database.select().from(localCells).orderBy(localCells.cellId),
    rollups: await database
      .select()
      .from(cellRollups)
      .orderBy(cellRollups.cellId),
    totals: await getLifetimeTotals(database),
  };
}

/** Returns everything that a full export must carry. Every drive reads as imported. */
export async function readHistory(platform: TestPlatform) {
  const { database } = platform;
  const drives = await listDrivesByStatus(database, 'done');
  return {
    ...(await readStoredData(platform)),
    drives: drives.map(drive => ({
      ...drive,
      isImported: true,
      finalizationAttemptCount: 0,
    })),
    deletedDrives: await listDeletedDrives(database),
    places: await database.select().from(places).orderBy(places.id),
    trips: await database.select().from(trips).orderBy(trips.id),
    towns: await database
      .select()
      .from(driveTowns)
      .orderBy(driveTowns.driveId, driveTowns.cityId),
  };
}
