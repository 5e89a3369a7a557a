import type {
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../src/shared/types/files';
import { yieldToEventLoop } from '../../src/shared/utils/yieldToEventLoop';

export class InMemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  /** While set, every append rejects with it, as on a full disk. */
  writeError: Error | null = null;

  getTemporaryPath(fileName: string): string {
    return `/cache/${fileName}`;
  }

  /** Throws if `path` does not exist. */
  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No file exists at ${path}`);
    }
    return bytes;
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await yieldToEventLoop();
    if (this.writeError) {
      throw this.writeError;
    }
    const content = this.files.get(path) ?? new Uint8Array();
    const sizeBytes = content.length + bytes.length;
    let storage = new Uint8Array(content.buffer, content.byteOffset);
    if (storage.length < sizeBytes) {
      // Doubling the capacity keeps a sequence of appends linear.
      storage = new Uint8Array(2 * sizeBytes);
      storage.set(content);
    }
    storage.set(bytes, content.length);
    this.files.set(path, storage.subarray(0, sizeBytes));
  }

  async readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array> {
    await yieldToEventLoop();
    return this.readFile(path).slice(offset, offset + byteCount);
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }
}

export class FakeFilePicker implements FilePicker {
  /** Returns the picked files, or none to cancel. */
  selectFiles: () => Promise<{ name: string; bytes: Uint8Array }[]> =
    async () => [];

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async pickFiles(): Promise<PickedFile[]> {
    return (await this.selectFiles()).map(({ name, bytes }) => ({
      name,
      sizeBytes: bytes.length,
      copyToPath: async path => {
        this.fileSystem.files.set(path, bytes);
      },
    }));
  }
}
