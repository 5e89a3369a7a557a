import {
  createGpxParser,
  type GpxRecord,
} from '../../domain/gpx/createGpxParser';
import { createXmlDecoder } from '../../domain/gpx/createXmlDecoder';
import { ImportError } from '../../domain/gpx/ImportError';
import { MAX_FILE_SIZE_BYTES } from '../../domain/gpx/transferLimits';
import type { FileSystem, PickedFile } from '../../shared/types/files';
import { runWithTemporaryFile } from './runWithTemporaryFile';

const CHUNK_SIZE_BYTES = 64 * 1024;

interface ReadHandlers {
  onRecord(record: GpxRecord): Promise<void>;
  /** Receives the read fraction of the file, from 0 to 1. */
  onProgress(fraction: number): void;
}

function checkFileSize(sizeBytes: number | null): void {
  if (sizeBytes === 0) {
    throw new ImportError('empty', 'sizeBytes is 0');
  }
  if (sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `sizeBytes is ${sizeBytes}; the maximum is ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

/** Reads `file` in chunks, and awaits `onRecord` for each track with points and each history page. */
export async function readGpxFile(
  fileSystem: FileSystem,
  file: PickedFile,
  { onRecord, onProgress }: ReadHandlers,
): Promise<void> {
  checkFileSize(file.sizeBytes);
  onProgress(0);

  await runWithTemporaryFile(fileSystem, async path => {
    await file.copyToPath(path).catch(error => {
      throw new ImportError(
        'unreadable',
        `Copying ${file.name} failed: ${error}`,
      );
    });
    const sizeBytes = await fileSystem.getSizeBytes(path);
    checkFileSize(sizeBytes);

    const decodeChunk = createXmlDecoder();
    const recordQueue: GpxRecord[] = [];
    const parser = createGpxParser(record => recordQueue.push(record));
    let recordCount = 0;

    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      onProgress(offset / sizeBytes);
      const bytes = await fileSystem.readBytes(path, offset, CHUNK_SIZE_BYTES);
      parser.write(decodeChunk(bytes));
      for (const record of recordQueue.splice(0)) {
        recordCount++;
        await onRecord(record);
      }
    }
    parser.close();
    if (recordCount === 0) {
      throw new ImportError('noTracks', 'The document has no trkpt element');
    }
  });
}
