import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import { parseEnhancedStatus } from './mail/smtpErrors';

/** The union of the fields that system, pg and nodemailer errors have. */
interface LoggedError extends Error {
  cause?: LoggedError;
  code?: string;
  constraint?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/**
 * Describes the root cause only, because Drizzle's wrapper lists the query parameters. Messages
 * from PostgreSQL and SMTP servers can quote user data, so those errors are logged by code.
 */
function serializeError(error: LoggedError): object {
  if (error.cause) {
    return serializeError(error.cause);
  }
  const { name, message, code, constraint, command, responseCode, stack } =
    error;
  const canQuoteUserData =
    error instanceof DatabaseError || responseCode !== undefined;
  return {
    name,
    message: canQuoteUserData ? undefined : message,
    code,
    constraint,
    command,
    responseCode,
    enhancedStatus: responseCode && parseEnhancedStatus(error.response ?? ''),
    stackFrames: stack?.match(/(?<=^ {4}at ).*/gm),
  };
}

/** Logs the route pattern, since URLs hold cell IDs and search text. It omits the IP address. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(
  level: Config['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );
}
