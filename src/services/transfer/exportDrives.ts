import type { Queryable } from '../../database/createDatabase';
import { listDeletedDrives } from '../../database/deletedDriveRepository';
import { getDrive, getDriveRoute } from '../../database/driveQueries';
import { listAllPlaces } from '../../database/placeTransfer';
import {
  listCountedDriveSpans,
  listDrivenCells,
} from '../../database/transferQueries';
import { listStoredTrips } from '../../database/tripRepository';
import type { ExportScope } from '../../domain/gpx/driveExtension';
import {
  formatHistoryPages,
  formatTrack,
  GPX_FOOTER,
  GPX_HEADER,
  HISTORY_FOOTER,
  HISTORY_HEADER,
} from '../../domain/gpx/formatGpx';
import {
  EXPORT_PART_SIZE_BYTES,
  HISTORY_PAGE_SIZE,
} from '../../domain/gpx/transferLimits';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type { TransferOptions } from '../../domain/gpx/transferTypes';
import type { CoreServices } from '../appServices';
import { createTextWriter, type TextWriter } from './createTextWriter';
import { runWithTemporaryFile } from './runWithTemporaryFile';

const GPX_MIME_TYPE = 'application/gpx+xml';

type ExportServices = Pick<
  CoreServices,
  'database' | 'fileSystem' | 'shareSheet'
>;

interface PartOptions extends TransferOptions {
  fileName: string;
  partSizeBytes?: number;
}

/** Returns false if the user cancelled the share sheet. */
function shareGpxFile(
  { fileSystem, shareSheet }: ExportServices,
  fileName: string,
  writeContent: (writer: TextWriter) => Promise<void>,
): Promise<boolean> {
  return runWithTemporaryFile(fileSystem, async path => {
    const writer = createTextWriter(fileSystem, path);
    await writer.write(GPX_HEADER);
    await writeContent(writer);
    await writer.write(GPX_FOOTER);
    await writer.close();
    return shareSheet.shareFile(path, GPX_MIME_TYPE, fileName);
  });
}

async function formatStoredDrive(
  database: Queryable,
  driveId: string,
  scope: ExportScope,
): Promise<Iterable<string>> {
  const drive = await getDrive(database, driveId);
  const route = await getDriveRoute(database, driveId);
  if (!drive || !route) {
    throw new Error(`No done drive has the ID ${driveId}`);
  }
  return formatTrack(drive, route, scope);
}

async function writeHistory(
  database: Queryable,
  writeChunks: (chunks: Iterable<string>) => Promise<void>,
): Promise<void> {
  await writeChunks([HISTORY_HEADER]);
  await writeChunks(
    formatHistoryPages('places', await listAllPlaces(database)),
  );
  await writeChunks(
    formatHistoryPages('trips', await listStoredTrips(database)),
  );
  let cells = await listDrivenCells(database, '', HISTORY_PAGE_SIZE);
  while (cells.length > 0) {
    await writeChunks(formatHistoryPages('cells', cells));
    const [lastCellId] = cells.at(-1)!;
    cells = await listDrivenCells(database, lastCellId, HISTORY_PAGE_SIZE);
  }
  // Read last, so that it includes a drive that was completed while the cells were read.
  const countedDrives = [
    ...(await listCountedDriveSpans(database)),
    ...(await listDeletedDrives(database)),
  ];
  await writeChunks(formatHistoryPages('countedDrives', countedDrives));
  await writeChunks([HISTORY_FOOTER]);
}

/** Shares one drive, without any place, trip or cell of another drive. */
export async function exportSingleDrive(
  services: ExportServices,
  driveId: string,
  fileName: string,
): Promise<void> {
  await shareGpxFile(services, fileName, async writer => {
    for (const chunk of await formatStoredDrive(
      services.database,
      driveId,
      'singleDrive',
    )) {
      await writer.write(chunk);
    }
  });
}

/**
 * Shares one file of a full export: as many of `driveIds` as fit in `partSizeBytes`, and the whole
 * history. `isShared` is false if the user cancelled the share sheet.
 */
export async function exportPart(
  services: ExportServices,
  driveIds: readonly string[],
  { fileName, partSizeBytes = EXPORT_PART_SIZE_BYTES, ...options }: PartOptions,
): Promise<{ isShared: boolean; remainingDriveIds: string[] }> {
  const { database } = services;
  const totalCount = driveIds.length;
  let completedCount = 0;
  const isShared = await shareGpxFile(services, fileName, async writer => {
    async function writeChunks(chunks: Iterable<string>): Promise<void> {
      for (const chunk of chunks) {
        reportProgress(options, {
          phase: 'exporting',
          completedCount,
          totalCount,
        });
        await writer.write(chunk);
      }
    }

    while (
      completedCount < totalCount &&
      writer.getFlushedByteCount() < partSizeBytes
    ) {
      await writeChunks(
        await formatStoredDrive(database, driveIds[completedCount]!, 'full'),
      );
      completedCount++;
    }
    await writeHistory(database, writeChunks);
  });
  return { isShared, remainingDriveIds: driveIds.slice(completedCount) };
}
