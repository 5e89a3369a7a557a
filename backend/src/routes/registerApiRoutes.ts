import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import {
  apiRoutes,
  errorResponseSchema,
  type RouteDefinition,
  type RouteName,
} from '../../../common/api';
import {
  authenticateRequest,
  getSession,
  SESSION_DECORATOR,
} from '../http/authentication';
import { createRouteRateLimiter } from '../http/rateLimits';
import { assertDatabaseAnswers } from '../services/healthService';
import type { ServiceContext } from '../services/serviceContext';
import {
  accountHandlers,
  authHandlers,
  catalogHandlers,
} from './accountHandlers';
import {
  driveHandlers,
  leaderboardHandlers,
  seasonHandlers,
  territoryHandlers,
} from './gameHandlers';
import type { HandlerRequest, RouteHandlers } from './routeHandler';
import { clubHandlers, friendHandlers, safetyHandlers } from './socialHandlers';

const handlers: RouteHandlers<RouteName> = {
  ...authHandlers,
  ...accountHandlers,
  ...catalogHandlers,
  ...driveHandlers,
  ...territoryHandlers,
  ...seasonHandlers,
  ...leaderboardHandlers,
  ...friendHandlers,
  ...clubHandlers,
  ...safetyHandlers,
  async getHealth(context) {
    await assertDatabaseAnswers(context);
    return { status: 'ok' };
  },
};

function createFastifySchema(
  name: RouteName,
  route: RouteDefinition,
): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    security: route.auth === 'none' ? [] : [{ sessionToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      [route.status]: route.response ?? z.undefined(),
      default: errorResponseSchema,
    },
  };
}

function registerRoute<Name extends RouteName>(
  app: FastifyInstance,
  context: ServiceContext,
  name: Name,
): void {
  const route: RouteDefinition = apiRoutes[name];
  app.route({
    method: route.method,
    url: route.path,
    schema: createFastifySchema(name, route),
    onRequest: [
      request => authenticateRequest(context, request, name),
      createRouteRateLimiter(app, name),
    ],
    async handler(request, reply) {
      const { params, query, body } = request;
      // The hooks and schemas above have established this type.
      const handlerRequest = {
        params,
        query,
        body,
        session: getSession(request),
      } as unknown as HandlerRequest<Name>;
      const response = await handlers[name](context, handlerRequest);
      return reply.status(route.status).send(response);
    },
  });
}

export function registerApiRoutes(
  app: FastifyInstance,
  context: ServiceContext,
): void {
  app.decorateRequest(SESSION_DECORATOR, null);
  for (const name of Object.keys(apiRoutes) as RouteName[]) {
    registerRoute(app, context, name);
  }
}
