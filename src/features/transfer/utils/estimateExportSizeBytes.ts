import type { ExportTotals } from '../../../database/transferQueries';

/** The size of a track point in GPX, with its share of the drive's extension, over its stored size. */
const TRACK_SIZE_RATIO = 5;
/** A cell is listed in the all-time map and in the drive that first crossed it. */
const BYTES_PER_CELL = 80;

export function estimateExportSizeBytes({
  trackSizeBytes,
  cellCount,
}: ExportTotals): number {
  return trackSizeBytes * TRACK_SIZE_RATIO + cellCount * BYTES_PER_CELL;
}
