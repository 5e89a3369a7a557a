import {
  getDriveRoute,
  listDrivesByStatus,
} from '../../src/database/driveQueries';
import { cellRollups, localCells } from '../../src/database/schema';
import { getLifetimeTotals } from '../../src/database/totalsRepository';
import { listExportableDriveIds } from '../../src/database/transferQueries';
import type { TransferOptions } from '../../src/domain/gpx/transferTypes';
import { exportDrives } from '../../src/services/transfer/exportDrives';
import { importDrives } from '../../src/services/transfer/importDrives';
import type { TestPlatform } from './createTestPlatform';

/** Returns the text of the shared file. */
export async function exportAllDrives(
  platform: TestPlatform,
  options?: TransferOptions,
): Promise<string> {
  const driveIds = await listExportableDriveIds(platform.database);
  await exportDrives(platform, driveIds, {
    ...options,
    fileName: 'drives.gpx',
  });
  return Buffer.from(platform.shareSheet.sharedFiles.at(-1)!.bytes).toString();
}

export function setPickedFile(
  { filePicker }: TestPlatform,
  content: string | Uint8Array,
): void {
  filePicker.selectFile = async () => new Uint8Array(Buffer.from(content));
}

export async function importFile(
  platform: TestPlatform,
  content: string | Uint8Array,
  options?: TransferOptions,
) {
  setPickedFile(platform, content);
  const file = await platform.filePicker.pickFile();
  return importDrives(platform, file!, options);
}

/** Returns everything that an import writes. */
export async function readStoredData({ database }: TestPlatform) {
  const drives = await listDrivesByStatus(database, 'done');
  return {
    // A place's ID is random.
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
