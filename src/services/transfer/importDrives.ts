import { countLocalCells } from '../../database/cellQueries';
import { restorePlaces } from '../../database/placeTransfer';
import { restoreTrip } from '../../database/tripRepository';
import { ImportError } from '../../domain/gpx/ImportError';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type {
  ImportResult,
  SkipReason,
  TransferOptions,
} from '../../domain/gpx/transferTypes';
import type { Drive } from '../../shared/types/drive';
import type { PickedFile } from '../../shared/types/files';
import { createStagingFile } from './createStagingFile';
import { restoreCells } from './restoreCells';
import { runWithTemporaryFile } from './runWithTemporaryFile';
import { stageFile, type ImportContext, type StagedFile } from './stageFile';
import { storeParsedDrive } from './storeParsedDrive';

interface ImportRun extends ImportContext, TransferOptions {
  result: ImportResult;
}

function countSkip({ skipCounts }: ImportResult, reason: SkipReason): void {
  skipCounts[reason] = (skipCounts[reason] ?? 0) + 1;
}

function countDrive(
  result: ImportResult,
  drive: Drive,
  file: StagedFile,
): void {
  if (drive.needsConfirmation) {
    result.unconfirmedDriveCount++;
    return;
  }
  result.driveCount++;
  result.distanceM += drive.distanceM;
  if (!file.exportedDriveIds.has(drive.id)) {
    result.gapDistanceM += drive.gapDistanceM;
  }
}

async function stageFiles(
  run: ImportRun,
  pickedFiles: readonly PickedFile[],
): Promise<StagedFile[]> {
  const files: StagedFile[] = [];
  const totalCount = pickedFiles.length;
  for (const [index, pickedFile] of pickedFiles.entries()) {
    const onProgress = (fraction: number) =>
      reportProgress(run, {
        phase: 'reading',
        completedCount: index + fraction,
        totalCount,
      });
    try {
      files.push(await stageFile(run, pickedFile, onProgress));
    } catch (error) {
      if (!(error instanceof ImportError) || totalCount === 1) {
        throw error;
      }
      const { code, lineNumber } = error;
      run.result.refusedFiles.push({
        fileName: pickedFile.name,
        code,
        lineNumber,
      });
    }
  }
  return files;
}

/** Stores the oldest drive first, so that a cell is new for the drive that first crossed it. */
async function storeDrives(
  run: ImportRun,
  files: readonly StagedFile[],
): Promise<void> {
  const entries = files
    .flatMap(file => file.driveRecords.map(record => ({ file, record })))
    .sort((a, b) => a.record.startedAtMs - b.record.startedAtMs);
  for (const [index, { file, record }] of entries.entries()) {
    reportProgress(run, {
      phase: 'storing',
      completedCount: index,
      totalCount: entries.length,
    });
    const { drives, skipReason } = await storeParsedDrive(
      run.database,
      await run.stagingFile.readDrive(record),
      file.exportedDriveIds,
    );
    drives.forEach(drive => countDrive(run.result, drive, file));
    if (skipReason) {
      countSkip(run.result, skipReason);
    }
  }
}

/** Drives refer to places, and trips and the cells' counts refer to drives. */
async function storeFiles(
  run: ImportRun,
  files: readonly StagedFile[],
): Promise<void> {
  const { database, result } = run;
  const initialCellCount = await countLocalCells(database);
  await restorePlaces(
    database,
    files.flatMap(file => file.places),
  );
  await storeDrives(run, files);
  for (const file of files) {
    for (const trip of file.trips) {
      await restoreTrip(database, trip);
    }
    await restoreCells(run, file);
    file.skipReasons.forEach(reason => countSkip(result, reason));
  }
  result.invalidPoints = files.flatMap(file => file.invalidPoints ?? []);
  result.newCellCount = (await countLocalCells(database)) - initialCellCount;
}

/**
 * Validates all of `pickedFiles` before it stores anything. An invalid file is listed in the result,
 * or rejects with its ImportError if it is the only one. After an interruption, every stored drive
 * is whole, and another call adds the rest.
 */
export function importDrives(
  { clock, database, fileSystem }: Omit<ImportContext, 'stagingFile'>,
  pickedFiles: readonly PickedFile[],
  options: TransferOptions = {},
): Promise<ImportResult> {
  return runWithTemporaryFile(fileSystem, async path => {
    const run: ImportRun = {
      ...options,
      clock,
      database,
      fileSystem,
      stagingFile: createStagingFile(fileSystem, path),
      result: {
        fileCount: pickedFiles.length,
        driveCount: 0,
        distanceM: 0,
        gapDistanceM: 0,
        unconfirmedDriveCount: 0,
        newCellCount: 0,
        skipCounts: {},
        invalidPoints: [],
        refusedFiles: [],
      },
    };
    await storeFiles(run, await stageFiles(run, pickedFiles));
    return run.result;
  });
}
