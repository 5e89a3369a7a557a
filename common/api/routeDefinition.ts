import type { z } from 'zod';

export interface RouteDefinition {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment stands for the field `name` of `params`. */
  path: string;
  /** `session` requires a bearer token. `profile` also requires a saved profile. */
  auth: 'none' | 'session' | 'profile';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The status of a successful response. */
  status: 200 | 201 | 202 | 204;
  /** Absent if a successful response has no body. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;
