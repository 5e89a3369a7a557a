import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { FilePicker } from '../shared/types/files';
import { convertToFilePath, getFileName } from '../shared/utils/filePaths';

const COPY_FILE_NAME = 'picked-file';

async function copyDocument(uri: string, path: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = convertToFilePath(copy.localUri);
  try {
    await moveFile(copyPath, path);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await unlink(copyPath.slice(0, -`/${COPY_FILE_NAME}`.length));
  }
}

export function createDocumentFilePicker(): FilePicker {
  return {
    async pickFiles() {
      try {
        // No type filter: providers report GPX under several types, and would disable valid files.
        const documents = await pick({
          mode: 'import',
          allowMultiSelection: true,
        });
        return documents.map(({ uri, name, size }) => ({
          name: name ?? getFileName(uri),
          sizeBytes: size,
          copyToPath: path => copyDocument(uri, path),
        }));
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return [];
        }
        throw error;
      }
    },
  };
}
