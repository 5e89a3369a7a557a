import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { ApiError } from '../ApiError';

/**
 * SQLSTATE prefixes: connection failure, read-only standby, idle transaction timeout, failed
 * authorization, missing database, exhausted resources, connections disallowed, and shutdown.
 */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|25P03|28|3D|53|55000|57)/;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

/** Returns whether a query failed because the database is unavailable, rather than by its own fault. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  // Any other cause than a DatabaseError means that PostgreSQL did not answer.
  return (
    !(error.cause instanceof DatabaseError) ||
    OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? '')
  );
}

function findDatabaseError(error: unknown): DatabaseError | null {
  return error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError
    ? error.cause
    : null;
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}

export function isLockTimeout(error: unknown): boolean {
  return findDatabaseError(error)?.code === LOCK_TIMEOUT_SQLSTATE;
}

export function createOutageError(cause: unknown): ApiError {
  return new ApiError('service_unavailable', 'The database is unavailable', {
    cause,
  });
}

export class DatabaseConnectionError extends Error {
  constructor(
    message: string,
    /** A SQLSTATE or a system error code. */
    readonly code: string | undefined,
  ) {
    super(message);
  }
}
