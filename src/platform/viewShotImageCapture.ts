import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture } from '../shared/types/sharing';
import { convertToFilePath } from '../shared/utils/filePaths';

export function createViewShotImageCapture(): ImageCapture {
  return {
    async captureView(view, { widthPx, heightPx }) {
      // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const pathOrUrl = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        // Android's gallery shows the file name, which starts with this prefix.
        fileName: 'hexmile-',
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      });
      return convertToFilePath(pathOrUrl);
    },
  };
}
