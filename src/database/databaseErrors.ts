// Every SQLite binding passes SQLite's own message on, but only some add its result code.
import { DrizzleQueryError } from 'drizzle-orm';

/** Returns SQLite's error. drizzle's lists the parameters, which would put a route in the log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|file is not a database/.test(
    String(unwrapQueryError(error)),
  );
}

/** A full disk can also fail with an I/O error. */
export function isDiskError(error: unknown): boolean {
  return /disk is full|disk I\/O error/.test(String(unwrapQueryError(error)));
}
