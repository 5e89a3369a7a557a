import type { FastifyRequest } from 'fastify';
import { apiRoutes, type RouteName } from '../../../common/api';
import { ApiError, createSuspensionError } from '../ApiError';
import type { Session } from '../repositories/sessionRepository';
import type { ServiceContext } from '../services/serviceContext';
import { authenticateSession } from '../services/sessionService';

export const SESSION_DECORATOR = 'session';

/** A suspended account can only read its own data, sign out and be deleted. */
const SUSPENDED_ACCOUNT_ROUTES: RouteName[] = [
  'getAccount',
  'listCellHistory',
  'signOut',
  'deleteAccount',
];

/** Enforces the `auth` of route `name`, and attaches the session to `request`. */
export async function authenticateRequest(
  context: ServiceContext,
  request: FastifyRequest,
  name: RouteName,
): Promise<void> {
  const { auth } = apiRoutes[name];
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
  if (session.suspendedAt && !SUSPENDED_ACCOUNT_ROUTES.includes(name)) {
    throw createSuspensionError(session.suspendedAt);
  }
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
