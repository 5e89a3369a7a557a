import type { FastifyInstance, InjectOptions } from 'fastify';
import {
  apiRoutes,
  type ErrorResponse,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '../../../common/api';

export interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
}

export type TestClient = ReturnType<typeof createTestClient>;

export function createHttpRequest(
  name: RouteName,
  { params = {}, query = {}, body }: RequestParts,
  sessionToken?: string,
) {
  const { method, path } = apiRoutes[name];
  const paramValues = new Map(Object.entries(params));
  const pathname = path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(paramValues.get(key)),
  );
  return {
    method,
    url: `${pathname}?${new URLSearchParams(Object.entries(query))}`,
    headers: {
      'content-type': 'application/json',
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  } satisfies InjectOptions;
}

export function createTestClient(app: FastifyInstance, sessionToken?: string) {
  const sendRequest = (name: RouteName, parts: RequestParts = {}) =>
    app.inject(createHttpRequest(name, parts, sessionToken));

  return {
    sendRequest,

    /** Returns the response body. Throws unless the status is the route's success status. */
    async callRoute<Name extends RouteName>(
      name: Name,
      parts?: RouteRequest<Name>,
    ): Promise<RouteResponse<Name>> {
      const { statusCode, body } = await sendRequest(
        name,
        parts as RequestParts,
      );
      if (statusCode !== apiRoutes[name].status) {
        throw new Error(`${name} returned status ${statusCode}: ${body}`);
      }
      return body && JSON.parse(body);
    },

    /** Returns the status and the error body of a request that is expected to fail. */
    async getRouteError(name: RouteName, parts?: RequestParts) {
      const response = await sendRequest(name, parts);
      return { status: response.statusCode, ...response.json<ErrorResponse>() };
    },
  };
}
