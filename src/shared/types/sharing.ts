import type { View } from 'react-native';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageCapture {
  /**
   * Renders `view` to a temporary PNG file of exactly `size`, and returns the file's path. The
   * image is resampled unless the layout of `view` has that many device pixels. Transforms of its
   * ancestors have no effect.
   */
  captureView(view: View, size: ImageSize): Promise<string>;
}

export interface PhotoLibrary {
  /** Copies the file. Requires the `photoLibraryAdd` permission. */
  saveImage(path: string): Promise<void>;
}

export interface ShareSheet {
  /**
   * Moves the file away from `path`, opens the system share sheet, and deletes the file when the
   * receiving app no longer needs it. `fileName` defaults to the last segment of `path`.
   * Returns false if the user cancels. Android reports only that an app was chosen, not what it did.
   */
  shareFile(
    path: string,
    mimeType: string,
    fileName?: string,
  ): Promise<boolean>;
  /** Opens the system share sheet with plain text. Cancellation also resolves. */
  shareText(text: string): Promise<void>;
}
