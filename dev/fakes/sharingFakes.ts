import type { View } from 'react-native';
import type {
  ImageCapture,
  PhotoLibrary,
  ShareSheet,
} from '../../src/shared/types/sharing';
import type { InMemoryFileSystem } from './fileFakes';

type ImageSize = Parameters<ImageCapture['captureView']>[1];

export interface SharedFile {
  path: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeImageCapture implements ImageCapture {
  /** Returns the file's content. The default is `size` as JSON, since Jest draws nothing. */
  renderImage = async (_view: View, size: ImageSize): Promise<Uint8Array> =>
    new TextEncoder().encode(JSON.stringify(size));
  private captureCount = 0;

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async captureView(view: View, size: ImageSize): Promise<string> {
    const path = this.fileSystem.getTemporaryPath(
      `capture-${++this.captureCount}.png`,
    );
    this.fileSystem.files.set(path, await this.renderImage(view, size));
    return path;
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedImages: Uint8Array[] = [];

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async saveImage(path: string): Promise<void> {
    this.savedImages.push(this.fileSystem.readFile(path));
  }
}

export class FakeShareSheet implements ShareSheet {
  result: 'shared' | 'cancelled' = 'shared';
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async shareFile(
    path: string,
    mimeType: string,
  ): Promise<'shared' | 'cancelled'> {
    const bytes = this.fileSystem.readFile(path);
    if (this.result === 'shared') {
      this.sharedFiles.push({ path, mimeType, bytes });
    }
    return this.result;
  }
}
