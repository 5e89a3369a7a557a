import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { z } from 'zod';
import type { PhotoLibrary } from '../shared/types/sharing';
import { convertToFileUrl } from '../shared/utils/filePaths';

/**
 * On iOS, camera-roll saves the image and then reads it back, which add-only access forbids. That
 * rejection has this placeholder message, whereas a failed save has the system's description.
 */
const readBackErrorSchema = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  message: z.literal('Unknown error from a native module'),
});

export function createCameraRollPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(path) {
      try {
        await CameraRoll.saveAsset(convertToFileUrl(path), { type: 'photo' });
      } catch (error) {
        if (!readBackErrorSchema.safeParse(error).success) {
          throw error;
        }
      }
    },
  };
}
