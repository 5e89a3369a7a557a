import { z } from 'zod';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { clubRoutes } from './clubs';
import { driveRoutes } from './drives';
import { friendRoutes } from './friends';
import { leaderboardRoutes } from './leaderboards';
import type { RouteTable } from './routeDefinition';
import { safetyRoutes } from './safety';
import { seasonRoutes } from './seasons';
import { territoryRoutes } from './territory';

/** The contract from which the server's routes, the app's client and the OpenAPI file derive. */
export const apiRoutes = {
  ...authRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...driveRoutes,
  ...territoryRoutes,
  ...seasonRoutes,
  ...leaderboardRoutes,
  ...friendRoutes,
  ...clubRoutes,
  ...safetyRoutes,
  getHealth: {
    summary: 'Check that the database answers',
    method: 'GET',
    path: '/health',
    auth: 'none',
    status: 200,
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies RouteTable;

export type ApiRoutes = typeof apiRoutes;
export type RouteName = keyof ApiRoutes;

type RequestPart<Name extends RouteName> = keyof ApiRoutes[Name] &
  ('params' | 'query' | 'body');

/** What a client sends: those of `params`, `query` and `body` that the route declares. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<ApiRoutes[Name][Part]>;
};

/** A RouteRequest after validation, with defaults and normalization applied. */
export type ParsedRouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<ApiRoutes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = ApiRoutes[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;
