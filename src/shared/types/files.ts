/** Reads and writes resolve in a later task, so a loop over chunks never blocks input. */
export interface FileSystem {
  /** Returns a path in the cache directory. A file that remains there is deleted at the next launch. */
  getTemporaryPath(fileName: string): string;
  /** Creates the file if `path` does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `offset` must be inside the file. Returns fewer than `byteCount` bytes only at its end. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  getSizeBytes(path: string): Promise<number>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null if the document provider reports no size. */
  sizeBytes: number | null;
  /** Can be called once. `path` must not exist. */
  copyToPath(path: string): Promise<void>;
}

export interface FilePicker {
  /** Lets the user pick one or more files. Returns none if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
