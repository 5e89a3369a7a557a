import type { HistoryPage } from '../../domain/gpx/extensionSchemas';
import type { GpxTrack } from '../../domain/gpx/gpxTrack';
import { ImportError } from '../../domain/gpx/ImportError';
import { MAX_HISTORY_ENTRY_COUNT } from '../../domain/gpx/transferLimits';
import type { InvalidPoints, SkipReason } from '../../domain/gpx/transferTypes';
import { convertTrack } from '../../domain/tracks/convertTrack';
import type { PickedFile } from '../../shared/types/files';
import type { CoreServices } from '../appServices';
import type { StagedRecord, StagingFile } from './createStagingFile';
import { readGpxFile } from './readGpxFile';

export interface ImportContext extends Pick<
  CoreServices,
  'clock' | 'database' | 'fileSystem'
> {
  stagingFile: StagingFile;
}

/** What stays in memory of a valid file. Its points and cells are in the staging file. */
export interface StagedFile extends Omit<HistoryPage, 'cells'> {
  fileName: string;
  driveRecords: (StagedRecord & { startedAtMs: number })[];
  cellRecords: StagedRecord[];
  /** The IDs of the drives that Hexmile exported in this file or in its other parts. */
  exportedDriveIds: Set<string>;
  skipReasons: SkipReason[];
  invalidPoints: InvalidPoints | null;
}

async function stageTrack(
  { clock, stagingFile }: ImportContext,
  file: StagedFile,
  track: GpxTrack,
): Promise<void> {
  if (track.extension) {
    file.exportedDriveIds.add(track.extension.drive.id);
  }
  const [firstLineNumber] = track.invalidLineNumbers;
  if (track.hasTimes && firstLineNumber) {
    file.invalidPoints ??= {
      fileName: file.fileName,
      pointCount: 0,
      firstLineNumber,
    };
    file.invalidPoints.pointCount += track.invalidLineNumbers.length;
  }
  for (const outcome of await convertTrack(track, clock)) {
    if (typeof outcome === 'string') {
      file.skipReasons.push(outcome);
    } else {
      const record = await stagingFile.appendDrive(outcome);
      file.driveRecords.push({
        ...record,
        startedAtMs: outcome.drive.startedAtMs,
      });
    }
  }
}

async function stageHistoryPage(
  { stagingFile }: ImportContext,
  file: StagedFile,
  page: HistoryPage,
): Promise<void> {
  file.places = file.places.concat(page.places);
  file.trips = file.trips.concat(page.trips);
  file.countedDrives = file.countedDrives.concat(page.countedDrives);
  const entryCount =
    file.places.length + file.trips.length + file.countedDrives.length;
  if (entryCount > MAX_HISTORY_ENTRY_COUNT) {
    throw new ImportError(
      'historyTooLong',
      `The history has ${entryCount} places, trips and drives; the maximum is ${MAX_HISTORY_ENTRY_COUNT}`,
    );
  }
  page.countedDrives.forEach(({ id }) => file.exportedDriveIds.add(id));
  if (page.cells.length > 0) {
    file.cellRecords.push(await stagingFile.appendCells(page.cells));
  }
}

/** Reads the whole of `pickedFile` without writing to the database. Rejects with an ImportError if it is invalid. */
export async function stageFile(
  context: ImportContext,
  pickedFile: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<StagedFile> {
  const file: StagedFile = {
    fileName: pickedFile.name,
    driveRecords: [],
    cellRecords: [],
    places: [],
    trips: [],
    countedDrives: [],
    exportedDriveIds: new Set(),
    skipReasons: [],
    invalidPoints: null,
  };
  await readGpxFile(context.fileSystem, pickedFile, {
    onProgress,
    onRecord: record =>
      record.type === 'track'
        ? stageTrack(context, file, record.track)
        : stageHistoryPage(context, file, record.page),
  });
  return file;
}
