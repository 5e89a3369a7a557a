import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import {
  isValidationKey,
  STATUS_BY_ERROR_CODE,
  VALIDATION_DESCRIPTIONS,
  type ErrorResponse,
} from '../../../common/api';
import { ApiError, createFieldError } from '../ApiError';
import {
  createOutageError,
  isDatabaseOutage,
  isLockTimeout,
} from '../database/databaseErrors';

function convertValidationIssue(
  {
    instancePath,
    params,
    message = 'is invalid',
  }: FastifySchemaValidationError,
  requestPart = 'request',
): ApiError {
  const unrecognizedKey = Array.isArray(params.keys)
    ? String(params.keys[0])
    : undefined;
  const field = instancePath.split('/')[1] || unrecognizedKey || requestPart;
  return createFieldError(
    field,
    isValidationKey(message) ? VALIDATION_DESCRIPTIONS[message] : message,
  );
}

function convertError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation?.[0]) {
    return convertValidationIssue(error.validation[0], error.validationContext);
  }
  if (isDatabaseOutage(error)) {
    return createOutageError(error);
  }
  if (isLockTimeout(error)) {
    return new ApiError(
      'service_unavailable',
      'The request timed out waiting for a database lock',
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === STATUS_BY_ERROR_CODE.body_too_large) {
    return new ApiError(
      'body_too_large',
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode === STATUS_BY_ERROR_CODE.unsupported_media_type) {
    return new ApiError(
      'unsupported_media_type',
      `Content-Type is ${request.headers['content-type']}; it must be application/json`,
    );
  }
  return statusCode < 500
    ? new ApiError('invalid_request', error.message)
    : new ApiError('internal_error', 'The server failed unexpectedly');
}

/** Sets the status and headers for `error`, logs a server fault, and returns the error body. */
export function prepareErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const { code, message, field, retryAfterS } = convertError(error, request);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, message);
  }
  if (retryAfterS !== undefined) {
    reply.header('retry-after', retryAfterS);
  }
  if (code === 'unauthorized') {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.status(status);
  return { code, message, field };
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorResponse(error, request, reply));
}
