import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createGpxParser } from '../../domain/gpx/createGpxParser';
import type { GpxTrack } from '../../domain/gpx/gpxTrack';
import {
  ImportError,
  type ImportErrorCode,
} from '../../domain/gpx/ImportError';
import { MAX_FILE_SIZE_BYTES } from '../../domain/gpx/transferLimits';
import { reportProgress } from '../../domain/gpx/transferProgress';
import type { TransferOptions } from '../../domain/gpx/transferTypes';
import type { FileSystem, PickedFile } from '../../shared/types/files';
import { runWithTemporaryFile } from './runWithTemporaryFile';

const CHUNK_SIZE_BYTES = 64 * 1024;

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

async function runWithErrorCode<Result>(
  code: ImportErrorCode,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new ImportError(code, String(error));
  }
}

/** Reads `file` in chunks, and awaits `onTrack` for each track that has points. */
export async function readGpxFile(
  fileSystem: FileSystem,
  file: PickedFile,
  onTrack: (track: GpxTrack) => Promise<void>,
  options: TransferOptions,
): Promise<void> {
  checkFileSize(file.sizeBytes);
  reportProgress(options, {
    phase: 'reading',
    completedCount: 0,
    totalCount: file.sizeBytes ?? 0,
  });

  await runWithTemporaryFile(fileSystem, async path => {
    await runWithErrorCode('unreadable', () => file.copyToPath(path));
    const sizeBytes = await fileSystem.getSizeBytes(path);
    checkFileSize(sizeBytes);

    const decoder = new TextDecoder('utf-8', { fatal: true });
    const trackQueue: GpxTrack[] = [];
    const parser = createGpxParser(track => trackQueue.push(track));
    let trackCount = 0;

    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      reportProgress(options, {
        phase: 'reading',
        completedCount: offset,
        totalCount: sizeBytes,
      });
      const bytes = await fileSystem.readBytes(path, offset, CHUNK_SIZE_BYTES);
      parser.write(
        await runWithErrorCode('notUtf8', () =>
          decoder.decode(bytes, { stream: true }),
        ),
      );
      for (const track of trackQueue.splice(0)) {
        trackCount++;
        await onTrack(track);
      }
    }
    parser.close();
    if (trackCount === 0) {
      throw new ImportError('noTracks', 'The document has no trkpt element');
    }
  });
}
