import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../../shared/types/files';

const BUFFER_LENGTH = 64 * 1024;

export type TextWriter = ReturnType<typeof createTextWriter>;

/** Returns a buffered UTF-8 writer for a `path` that does not exist yet. */
export function createTextWriter(fileSystem: FileSystem, path: string) {
  let buffer = '';
  let flushedByteCount = 0;

  async function flushBuffer(): Promise<void> {
    const bytes = utf8fromStringLoose(buffer);
    buffer = '';
    await fileSystem.appendBytes(path, bytes);
    flushedByteCount += bytes.length;
  }

  return {
    getFlushedByteCount: () => flushedByteCount,

    async write(text: string): Promise<void> {
      buffer += text;
      if (buffer.length >= BUFFER_LENGTH) {
        await flushBuffer();
      }
    },

    async close(): Promise<void> {
      await flushBuffer();
      // The system deletes cache files when storage is low, and the next append starts a new file.
      const sizeBytes = await fileSystem.getSizeBytes(path);
      if (sizeBytes !== flushedByteCount) {
        throw new Error(
          `${path} has ${sizeBytes} bytes; expected ${flushedByteCount}`,
        );
      }
    },
  };
}
