import type {
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../src/shared/types/files';

export class InMemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();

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

  async appendText(path: string, text: string): Promise<void> {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const addedBytes = new TextEncoder().encode(text);
    const bytes = new Uint8Array(existingBytes.length + addedBytes.length);
    bytes.set(existingBytes);
    bytes.set(addedBytes, existingBytes.length);
    this.files.set(path, bytes);
  }

  async readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array> {
    return this.readFile(path).slice(offset, offset + byteCount);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }
}

export class FakeFilePicker implements FilePicker {
  /** Returns the content of the picked file, or null to cancel. */
  selectFile: () => Promise<Uint8Array | null> = async () => null;

  constructor(private readonly fileSystem: InMemoryFileSystem) {}

  async pickFile(): Promise<PickedFile | null> {
    const bytes = await this.selectFile();
    if (!bytes) {
      return null;
    }
    const path = this.fileSystem.getTemporaryPath('picked-file');
    this.fileSystem.files.set(path, bytes);
    return { path, sizeBytes: bytes.length };
  }
}
