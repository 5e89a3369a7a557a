import type { FastifyRequest } from 'fastify';
import type { RouteDefinition } from '../../../common/api';
import { ApiError } from '../ApiError';
import type { Session } from '../repositories/sessionRepository';
import type { ServiceContext } from '../services/serviceContext';
import { authenticateSession } from '../services/sessionService';

export const SESSION_DECORATOR = 'session';

/** Enforces `auth`, and attaches the session to `request`. */
export async function authenticateRequest(
  context: ServiceContext,
  request: FastifyRequest,
  auth: RouteDefinition['auth'],
): Promise<void> {
  if (auth === 'none') {
    return;
  }
  const sessionToken =
    request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!sessionToken) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header has no bearer token',
    );
  }
  const session = await authenticateSession(context, sessionToken);
  if (auth === 'profile' && !session.profile) {
    throw new ApiError(
      'profile_required',
      'This route requires a saved profile',
    );
  }
  request.setDecorator(SESSION_DECORATOR, session);
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}
