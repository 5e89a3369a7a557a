import {
  appendFile,
  CachesDirectoryPath,
  exists,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../shared/types/files';
import { logRejection } from '../shared/utils/logError';

/** A prefix instead of a directory, which the system could remove while the app runs. */
const TEMPORARY_FILE_PREFIX = 'temporary-';

async function deleteTemporaryFiles(): Promise<void> {
  for (const fileName of await readdir(CachesDirectoryPath)) {
    if (fileName.startsWith(TEMPORARY_FILE_PREFIX)) {
      await unlink(`${CachesDirectoryPath}/${fileName}`);
    }
  }
}

/** Deletes the temporary files that process death left behind. */
export function createNativeFileSystem(): FileSystem {
  logRejection('Deleting temporary files', deleteTemporaryFiles());

  return {
    getTemporaryPath: fileName =>
      `${CachesDirectoryPath}/${TEMPORARY_FILE_PREFIX}${fileName}`,

    appendBytes: (path, bytes) => appendFile(path, toBase64(bytes), 'base64'),

    async readBytes(path, offset, byteCount) {
      return fromBase64(await read(path, byteCount, offset, 'base64'));
    },

    async getSizeBytes(path) {
      return (await stat(path)).size;
    },

    async deleteFile(path) {
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
