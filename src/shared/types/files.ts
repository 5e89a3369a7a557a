export interface FileSystem {
  /** Returns a path in the cache directory, which the share sheet can read. */
  getTemporaryPath(fileName: string): string;
  appendText(path: string, text: string): Promise<void>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}

export interface PickedFile {
  /** A temporary copy, which the caller deletes. */
  path: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
