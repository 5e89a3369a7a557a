import { raiseDriveCounts } from '../../database/cellRepository';
import type { Queryable } from '../../database/createDatabase';
import { insertDeletedDrives } from '../../database/deletedDriveRepository';
import { getDriveCells } from '../../database/driveQueries';
import { listCountedDriveSpans } from '../../database/transferQueries';
import {
  listUnmatchedSpans,
  type DriveSpan,
} from '../../domain/drives/driveSpans';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type { TransferOptions } from '../../domain/gpx/transferTypes';
import type { ImportContext, StagedFile } from './stageFile';

async function countDrivesByCell(
  database: Queryable,
  spans: readonly DriveSpan[],
): Promise<Map<string, number>> {
  const countsByCellId = new Map<string, number>();
  for (const { id } of spans) {
    for (const cellId of (await getDriveCells(database, id))?.cellIds ?? []) {
      countsByCellId.set(cellId, (countsByCellId.get(cellId) ?? 0) + 1);
    }
  }
  return countsByCellId;
}

/**
 * Raises each cell's count to the exported count plus this phone's drives that the export does not
 * know. Unlike a sum, this can be repeated, interrupted and applied in any order of the parts.
 */
export async function restoreCells(
  context: ImportContext & TransferOptions,
  { cellRecords, countedDrives }: StagedFile,
): Promise<void> {
  if (cellRecords.length === 0) {
    return;
  }
  const { database, stagingFile } = context;
  const localSpans = await listCountedDriveSpans(database);
  const additionalCounts = await countDrivesByCell(
    database,
    listUnmatchedSpans(localSpans, countedDrives),
  );
  // The exported counts include these drives, which were deleted or are in another part.
  await insertDeletedDrives(
    database,
    listUnmatchedSpans(countedDrives, localSpans),
  );
  for (const [index, record] of cellRecords.entries()) {
    reportProgress(context, {
      phase: 'mapping',
      completedCount: index,
      totalCount: cellRecords.length,
    });
    const cells = (await stagingFile.readCells(record)).map(
      ([cellId, firstHeldAtMs, lastClaimedAtMs, driveCount]) => ({
        cellId,
        firstHeldAtMs,
        lastClaimedAtMs,
        driveCount: driveCount + (additionalCounts.get(cellId) ?? 0),
      }),
    );
    await database.runTransaction(transaction =>
      raiseDriveCounts(transaction, cells),
    );
  }
}
