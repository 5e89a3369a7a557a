import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { apiRoutes, type RouteName } from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { getSession } from './authentication';

// All limits are requests per minute on one server instance.

/** High, because mobile carriers put many phones behind one address. */
const ADDRESS_LIMIT = 3000;
const DEFAULT_ROUTE_LIMIT = 600;
/** Per address: 100 users behind one NAT can make three attempts each. */
const SIGN_IN_LIMIT = 300;
/** Per address, for all forms of the web pages together. */
export const FORM_LIMIT = 60;

export const ROUTE_LIMITS: Partial<Record<RouteName, number>> = {
  requestSignInLink: SIGN_IN_LIMIT,
  verifySignInLink: SIGN_IN_LIMIT,
  createAppleNonce: SIGN_IN_LIMIT,
  signInWithApple: SIGN_IN_LIMIT,
  saveProfile: 60,
  uploadDrive: 120,
  getCellHolders: 60,
  searchDrivers: 120,
  sendFriendRequest: 30,
  createReport: 30,
};

type RateLimiter = (request: FastifyRequest) => Promise<void>;

function createRateLimiter(
  app: FastifyInstance,
  options: CreateRateLimitOptions,
): RateLimiter {
  const countRequest = app.createRateLimit({
    ...options,
    timeWindow: MINUTE_MS,
  });
  return async request => {
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError(
        'rate_limited',
        `The maximum is ${usage.max} requests per minute`,
        {
          retryAfterS: usage.ttlInSeconds,
        },
      );
    }
  };
}

/** Limits all requests of a client address, before any of them reaches the database. */
export function createAddressRateLimiter(app: FastifyInstance): RateLimiter {
  return createRateLimiter(app, { max: ADDRESS_LIMIT });
}

export function createFormRateLimiter(app: FastifyInstance): RateLimiter {
  return createRateLimiter(app, { max: FORM_LIMIT });
}

/** Limits one route per account, or per client address if the route needs no session. */
export function createRouteRateLimiter(
  app: FastifyInstance,
  name: RouteName,
): RateLimiter {
  const max = ROUTE_LIMITS[name] ?? DEFAULT_ROUTE_LIMIT;
  return createRateLimiter(
    app,
    apiRoutes[name].auth === 'none'
      ? { max }
      : { max, keyGenerator: request => getSession(request).userId },
  );
}
