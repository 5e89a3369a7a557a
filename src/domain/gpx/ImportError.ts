export type ImportErrorCode =
  | 'unreadable'
  | 'empty'
  | 'tooLarge'
  | 'wrongEncoding'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'tooDeep'
  | 'textTooLong'
  | 'trackTooLong'
  | 'historyTooLong'
  | 'newerVersion'
  | 'noTracks';

/** The refusal of a picked file. It is thrown before anything from it is stored. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** Null unless the cause is on one line of the file. */
    readonly lineNumber: number | null = null,
  ) {
    super(message);
  }
}
