import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '../shared/types/sharing';
import { convertToFileUrl } from '../shared/utils/filePaths';
import NativeAppEnvironment from './specs/NativeAppEnvironment';

export function createCameraRollPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(path) {
      if (Platform.OS === 'ios') {
        // camera-roll would read the image back, which prompts for access to the whole library.
        await NativeAppEnvironment.addImageToPhotos(path);
      } else {
        await CameraRoll.saveAsset(convertToFileUrl(path), { type: 'photo' });
      }
    },
  };
}
