export type ImportErrorCode =
  | 'unreadable'
  | 'empty'
  | 'tooLarge'
  | 'notUtf8'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'tooDeep'
  | 'textTooLong'
  | 'trackTooLong'
  | 'newerVersion'
  | 'noTracks';

/** The refusal of a picked file. It is thrown before any drive is stored. */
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
