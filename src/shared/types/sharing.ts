import type { View } from 'react-native';

export interface ImageCapture {
  /** Renders `view` to a temporary PNG file and returns the file's path. */
  captureView(
    view: View,
    size: { widthPx: number; heightPx: number },
  ): Promise<string>;
}

export interface PhotoLibrary {
  /** Requires the `photoLibraryAdd` permission. */
  saveImage(path: string): Promise<void>;
}

export interface ShareSheet {
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
}
