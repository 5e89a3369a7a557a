import axios, { type InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';
import {
  apiRoutes,
  type RouteDefinition,
  type RouteName,
} from '../../../common/api';
import { accountHandlers, authHandlers } from './accountHandlers';
import { catalogHandlers } from './catalogHandlers';
import { clubHandlers } from './clubHandlers';
import { friendHandlers } from './friendHandlers';
import { leaderboardHandlers } from './leaderboardHandlers';
import { seasonHandlers } from './seasonHandlers';
import {
  assertOrReject,
  RouteError,
  type RouteHandlers,
  type ServerState,
} from './serverState';
import { driveHandlers, territoryHandlers } from './territoryHandlers';

/** A request as it arrived, before validation. */
export interface ReceivedRequest {
  name: RouteName;
  method: string;
  /** The path and the query string. */
  url: string;
  headers: Record<string, unknown>;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

const HANDLERS: RouteHandlers<RouteName> = {
  ...authHandlers,
  ...accountHandlers,
  ...catalogHandlers,
  ...driveHandlers,
  ...territoryHandlers,
  ...seasonHandlers,
  ...leaderboardHandlers,
  ...friendHandlers,
  ...clubHandlers,
  getHealth: () => ({ status: 'ok' }),
};

export function parseRequest(
  config: InternalAxiosRequestConfig,
): ReceivedRequest {
  const method = config.method!.toUpperCase();
  const url = axios.getUri({ url: config.url, params: config.params });
  const [path = '', queryString] = url.split('?');
  for (const [name, route] of Object.entries(apiRoutes)) {
    const match = path.match(
      `^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    );
    if (match && route.method === method) {
      return {
        name: name as RouteName,
        method,
        url,
        headers: config.headers.toJSON(),
        params: { ...match.groups },
        query: Object.fromEntries(new URLSearchParams(queryString)),
        body: config.data && JSON.parse(config.data),
      };
    }
  }
  throw new Error(`No route matches ${method} ${path}`);
}

function validatePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) {
    throw new RouteError('invalid_request', z.prettifyError(result.error));
  }
  return result?.data;
}

/** Authenticates, validates and handles `request`. Returns the response body or throws a RouteError. */
export async function dispatchRequest(
  state: ServerState,
  request: ReceivedRequest,
): Promise<unknown> {
  const route: RouteDefinition = apiRoutes[request.name];
  const sessionToken = String(request.headers.Authorization ?? '').replace(
    'Bearer ',
    '',
  );
  const viewerId = state.accountIdsBySessionToken.get(sessionToken) ?? '';
  const account = state.accounts.get(viewerId);
  assertOrReject(route.auth === 'none' || account, 'unauthorized');
  assertOrReject(
    route.auth !== 'profile' || account?.profile,
    'profile_required',
  );

  const handler = HANDLERS[request.name] as (
    state: ServerState,
    request: object,
  ) => unknown;
  const response = await handler(state, {
    sessionToken,
    viewerId,
    params: validatePart(route.params, request.params),
    query: validatePart(route.query, request.query),
    body: validatePart(route.body, request.body),
  });
  // As on the real server, the schema removes every field that the route does not declare.
  return route.response?.parse(response);
}
