import type { ApiErrorCode } from '../../../common/api';
import { logError } from '../../shared/utils/logError';

/** The failures for which the API sent no error body. */
type ClientErrorCode =
  | 'device_only'
  | 'network_error'
  | 'timeout'
  | 'invalid_response'
  // Replaces the previous three if the request may have changed the account's data.
  | 'response_lost';

type RequestErrorCode = ApiErrorCode | ClientErrorCode;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** A RequestErrorCode, or a code that a later server added. */
    readonly code: string,
    message: string,
    /** Null unless the API answered with an error body. */
    readonly status: number | null = null,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof ApiError && codes.some(code => code === error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

/** Returns true if the server may have applied the request. A 5xx status can follow a commit. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(
    error,
    'response_lost',
    'internal_error',
    'service_unavailable',
  );
}

/** Returns true if the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentRejection(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !hasErrorCode(error, 'rate_limited', 'unauthorized', 'profile_required')
  );
}

/** For background work, where a failed request is routine and the next trigger repeats it. */
export function logUnexpectedError(operation: string, error: unknown): void {
  if (!(error instanceof ApiError)) {
    logError(operation, error);
  }
}

/** Throws `requestError` unless `isApplied` finds that the request succeeded despite it. */
export async function confirmSuccess(
  requestError: unknown,
  isApplied: () => Promise<boolean>,
): Promise<void> {
  const isConfirmed = await isApplied().catch(error =>
    logUnexpectedError('Checking the outcome of a request', error),
  );
  if (!isConfirmed) {
    throw requestError;
  }
}
