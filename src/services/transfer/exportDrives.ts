import { getDrive, getDriveRoute } from '../../database/driveQueries';
import {
  formatTrack,
  GPX_FOOTER,
  GPX_HEADER,
} from '../../domain/gpx/formatGpx';
import { EXPORT_PART_SIZE_BYTES } from '../../domain/gpx/transferLimits';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type { TransferOptions } from '../../domain/gpx/transferTypes';
import type { CoreServices } from '../appServices';
import { createTextWriter } from './createTextWriter';
import { runWithTemporaryFile } from './runWithTemporaryFile';

const GPX_MIME_TYPE = 'application/gpx+xml';

interface ExportOptions extends TransferOptions {
  fileName: string;
  partSizeBytes?: number;
}

/**
 * Writes the drives to one GPX file and opens the share sheet. Returns the IDs that remain for
 * another file, because this one reached `partSizeBytes`.
 */
export function exportDrives(
  {
    database,
    fileSystem,
    shareSheet,
  }: Pick<CoreServices, 'database' | 'fileSystem' | 'shareSheet'>,
  driveIds: readonly string[],
  {
    fileName,
    partSizeBytes = EXPORT_PART_SIZE_BYTES,
    ...options
  }: ExportOptions,
): Promise<string[]> {
  return runWithTemporaryFile(fileSystem, async path => {
    const writer = createTextWriter(fileSystem, path);
    const totalCount = driveIds.length;
    let completedCount = 0;
    const reportExportProgress = () =>
      reportProgress(options, {
        phase: 'exporting',
        completedCount,
        totalCount,
      });

    await writer.write(GPX_HEADER);
    while (
      completedCount < totalCount &&
      writer.getFlushedByteCount() < partSizeBytes
    ) {
      const driveId = driveIds[completedCount]!;
      const drive = await getDrive(database, driveId);
      const route = await getDriveRoute(database, driveId);
      if (!drive || !route) {
        throw new Error(`No done drive has the ID ${driveId}`);
      }
      for (const chunk of formatTrack(drive, route)) {
        reportExportProgress();
        await writer.write(chunk);
      }
      completedCount++;
    }
    await writer.write(GPX_FOOTER);
    await writer.close();
    reportExportProgress();

    await shareSheet.shareFile(path, GPX_MIME_TYPE, fileName);
    return driveIds.slice(completedCount);
  });
}
