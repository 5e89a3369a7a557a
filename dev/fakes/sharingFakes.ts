import type { View } from 'react-native';
import type {
  ImageCapture,
  ImageSize,
  PhotoLibrary,
  ShareSheet,
} from '../../src/shared/types/sharing';
import { getFileName } from '../../src/shared/utils/filePaths';
import type { InMemoryFileSystem } from './fileFakes';

export interface SharedFile {
  fileName: string;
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
  /** What the user does in the sheet. */
  result: 'shared' | 'cancelled' = 'shared';
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async shareText(text: string): Promise<void> {
    if (this.result === 'shared') {
      this.sharedTexts.push(text);
    }
  }

  async shareFile(
    path: string,
    mimeType: string,
    fileName = getFileName(path),
  ): Promise<boolean> {
    const bytes = this.fileSystem.readFile(path);
    await this.fileSystem.deleteFile(path);
    if (this.result === 'shared') {
      this.sharedFiles.push({ fileName, mimeType, bytes });
    }
    return this.result === 'shared';
  }
}
