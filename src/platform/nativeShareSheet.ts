import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { HOUR_MS } from '../../common/units';
import type { ShareSheet } from '../shared/types/sharing';
import { convertToFileUrl, getFileName } from '../shared/utils/filePaths';
import { logRejection } from '../shared/utils/logError';

/**
 * Holds one subdirectory per share, named by its timestamp. Android's share provider can read the
 * internal cache, but not the external one that view-shot may write to.
 */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** On Android, `Share.open` resolves before the receiving app has read the file. */
const ANDROID_RETENTION_MS = HOUR_MS;

async function deleteExpiredFiles(): Promise<void> {
  await mkdir(SHARE_DIRECTORY);
  for (const timestampMs of await readdir(SHARE_DIRECTORY)) {
    if (Math.abs(Date.now() - Number(timestampMs)) > ANDROID_RETENTION_MS) {
      await unlink(`${SHARE_DIRECTORY}/${timestampMs}`);
    }
  }
}

/** Deletes the expired files of earlier shares now and after each share. */
export function createNativeShareSheet(): ShareSheet {
  logRejection('Deleting shared files', deleteExpiredFiles());

  return {
    async shareFile(path, mimeType, fileName = getFileName(path)) {
      const directory = `${SHARE_DIRECTORY}/${Date.now()}`;
      const sharedPath = `${directory}/${fileName}`;
      await mkdir(directory);
      try {
        await moveFile(path, sharedPath);
        const { success } = await Share.open({
          url: convertToFileUrl(sharedPath),
          type: mimeType,
          failOnCancel: false,
        });
        return success;
      } finally {
        logRejection(
          'Deleting shared files',
          Platform.OS === 'ios' ? unlink(directory) : deleteExpiredFiles(),
        );
      }
    },

    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  };
}
