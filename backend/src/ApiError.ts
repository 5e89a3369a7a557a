import type { ApiErrorCode } from '../../common/api';

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  retryAfterS?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly field: string | undefined;
  readonly retryAfterS: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.field = options.field;
    this.retryAfterS = options.retryAfterS;
  }
}

export function createFieldError(field: string, description: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${description}`, { field });
}

export function createDriverNotFoundError(userId: string): ApiError {
  return new ApiError('not_found', `No driver has userId ${userId}`);
}

export function createSuspensionError(suspendedAt: Date): ApiError {
  return new ApiError(
    'account_suspended',
    `The account was suspended at ${suspendedAt.toISOString()}`,
  );
}
