import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../shared/types/files';
import { logRejection } from '../../shared/utils/logError';

/** Passes an unused path to `operation`, and deletes the file there when `operation` settles. */
export async function runWithTemporaryFile<Result>(
  fileSystem: FileSystem,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = fileSystem.getTemporaryPath(createUuid());
  try {
    return await operation(path);
  } finally {
    logRejection(`Deleting ${path}`, fileSystem.deleteFile(path));
  }
}
