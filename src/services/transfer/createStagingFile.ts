import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import {
  decodeTrackPoints,
  encodeTrackPoints,
} from '../../database/seriesCodec';
import type { ParsedDrive } from '../../domain/gpx/transferTypes';
import type { FileSystem } from '../../shared/types/files';

interface StagedEntry {
  startedAtMs: number;
  offset: number;
  byteCount: number;
}

export type StagingFile = ReturnType<typeof createStagingFile>;

/**
 * Holds parsed drives at `path` until the whole GPX file is known to be valid. Only an index stays
 * in memory. A record is two lines: the drive as JSON, and its encoded track points.
 */
export function createStagingFile(fileSystem: FileSystem, path: string) {
  const entries: StagedEntry[] = [];
  let sizeBytes = 0;

  return {
    async appendDrive({ trackPoints, ...fields }: ParsedDrive): Promise<void> {
      const bytes = utf8fromStringLoose(
        `${JSON.stringify(fields)}\n${encodeTrackPoints(trackPoints)}`,
      );
      await fileSystem.appendBytes(path, bytes);
      entries.push({
        startedAtMs: fields.drive.startedAtMs,
        offset: sizeBytes,
        byteCount: bytes.length,
      });
      sizeBytes += bytes.length;
    },

    /** Returns the entries oldest first. */
    listEntries: () =>
      [...entries].sort((a, b) => a.startedAtMs - b.startedAtMs),

    async readDrive({ offset, byteCount }: StagedEntry): Promise<ParsedDrive> {
      const bytes = await fileSystem.readBytes(path, offset, byteCount);
      const [fields, trackPoints] = utf8toString(bytes).split('\n');
      return {
        ...JSON.parse(fields!),
        trackPoints: decodeTrackPoints(trackPoints!),
      };
    },
  };
}
