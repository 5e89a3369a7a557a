import { countLocalCells } from '../../database/cellQueries';
import { convertTrack } from '../../domain/gpx/convertTrack';
import type { GpxTrack } from '../../domain/gpx/gpxTrack';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type {
  ImportResult,
  SkipReason,
  TransferOptions,
} from '../../domain/gpx/transferTypes';
import type { PickedFile } from '../../shared/types/files';
import type { CoreServices } from '../appServices';
import { createStagingFile, type StagingFile } from './createStagingFile';
import { readGpxFile } from './readGpxFile';
import { runWithTemporaryFile } from './runWithTemporaryFile';
import { storeParsedDrive } from './storeParsedDrive';

/**
 * Validates the whole of `file`, then stores its drives oldest first. An ImportError therefore
 * changes nothing. After any other interruption, the stored drives are whole, and another call
 * skips them as duplicates.
 */
export async function importDrives(
  {
    clock,
    database,
    fileSystem,
  }: Pick<CoreServices, 'clock' | 'database' | 'fileSystem'>,
  file: PickedFile,
  options: TransferOptions = {},
): Promise<ImportResult> {
  const result: ImportResult = {
    driveCount: 0,
    distanceM: 0,
    newCellCount: 0,
    skipCounts: {},
    invalidPointCount: 0,
    firstInvalidLineNumber: null,
  };
  const exportedDriveIds = new Set<string>();

  function countSkip(reason: SkipReason): void {
    result.skipCounts[reason] = (result.skipCounts[reason] ?? 0) + 1;
  }

  async function stageTrack(
    stagingFile: StagingFile,
    track: GpxTrack,
  ): Promise<void> {
    if (track.extension) {
      exportedDriveIds.add(track.extension.drive.id);
    }
    if (track.hasTimes) {
      result.invalidPointCount += track.invalidLineNumbers.length;
      result.firstInvalidLineNumber ??= track.invalidLineNumbers[0] ?? null;
    }
    for (const outcome of await convertTrack(track, clock)) {
      if (typeof outcome === 'string') {
        countSkip(outcome);
      } else {
        await stagingFile.appendDrive(outcome);
      }
    }
  }

  async function storeStagedDrives(stagingFile: StagingFile): Promise<void> {
    const entries = stagingFile.listEntries();
    for (const [index, entry] of entries.entries()) {
      reportProgress(options, {
        phase: 'storing',
        completedCount: index,
        totalCount: entries.length,
      });
      const drive = await storeParsedDrive(
        database,
        await stagingFile.readDrive(entry),
        exportedDriveIds,
      );
      if (drive) {
        result.driveCount++;
        result.distanceM += drive.distanceM;
      } else {
        countSkip('duplicate');
      }
    }
  }

  const initialCellCount = await countLocalCells(database);
  await runWithTemporaryFile(fileSystem, async path => {
    const stagingFile = createStagingFile(fileSystem, path);
    await readGpxFile(
      fileSystem,
      file,
      track => stageTrack(stagingFile, track),
      options,
    );
    await storeStagedDrives(stagingFile);
  });
  result.newCellCount = (await countLocalCells(database)) - initialCellCount;
  return result;
}
