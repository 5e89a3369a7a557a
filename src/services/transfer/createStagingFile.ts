import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import {
  decodeTrackPoints,
  encodeTrackPoints,
} from '../../database/seriesCodec';
import type { ExportedCell } from '../../domain/gpx/extensionSchemas';
import type { ParsedDrive } from '../../domain/gpx/transferTypes';
import type { FileSystem } from '../../shared/types/files';

export interface StagedRecord {
  offset: number;
  byteCount: number;
}

export type StagingFile = ReturnType<typeof createStagingFile>;

/** Holds parsed drives and cells at `path` until the picked files are known to be valid. */
export function createStagingFile(fileSystem: FileSystem, path: string) {
  let sizeBytes = 0;

  async function appendText(text: string): Promise<StagedRecord> {
    const bytes = utf8fromStringLoose(text);
    const record = { offset: sizeBytes, byteCount: bytes.length };
    await fileSystem.appendBytes(path, bytes);
    sizeBytes += bytes.length;
    return record;
  }

  async function readText({ offset, byteCount }: StagedRecord) {
    return utf8toString(await fileSystem.readBytes(path, offset, byteCount));
  }

  return {
    appendDrive: ({ trackPoints, ...fields }: ParsedDrive) =>
      appendText(
        `${JSON.stringify(fields)}\n${encodeTrackPoints(trackPoints)}`,
      ),

    async readDrive(record: StagedRecord): Promise<ParsedDrive> {
      const [fields, trackPoints] = (await readText(record)).split('\n');
      return {
        ...JSON.parse(fields!),
        trackPoints: decodeTrackPoints(trackPoints!),
      };
    },

    appendCells: (cells: ExportedCell[]) => appendText(JSON.stringify(cells)),

    readCells: async (record: StagedRecord): Promise<ExportedCell[]> =>
      JSON.parse(await readText(record)),
  };
}
