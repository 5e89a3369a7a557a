import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
} from 'axios';
import {
  apiRoutes,
  errorResponseSchema,
  type RouteDefinition,
  type RouteResponse,
} from '../../../common/api';
import { SECOND_MS } from '../../../common/units';
import type { ApiClient } from '../../shared/types/accountServices';
import { ApiError } from './ApiError';

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

function buildPath(
  pathTemplate: string,
  params: Record<string, string> = {},
): string {
  return Object.entries(params).reduce(
    (path, [name, value]) =>
      path.replace(`:${name}`, encodeURIComponent(value)),
    pathTemplate,
  );
}

function throwConnectionError(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    throw error;
  }
  const code =
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
  throw new ApiError(code, error.message);
}

function parseResponse(
  route: RouteDefinition,
  { status, data, headers }: AxiosResponse,
): unknown {
  if (status === route.status) {
    const result = route.response?.safeParse(data);
    if (!result?.error) {
      return result?.data;
    }
  }
  const errorBody = errorResponseSchema.safeParse(data).data;
  if (status >= 400 && errorBody) {
    const retryAfterS = Number(headers['retry-after']) || 0;
    throw new ApiError(
      errorBody.code,
      errorBody.message,
      status,
      retryAfterS * SECOND_MS,
    );
  }
  // The response of a proxy or a captive portal says nothing about the request.
  throw new ApiError(
    'invalid_response',
    `${route.method} ${route.path} returned status ${status} with an unexpected body`,
  );
}

/** Sends requests unconditionally. The app uses it only through `createApiClient`. */
export function createHttpClient(
  baseURL: string,
  adapter: AxiosAdapter,
): ApiClient {
  const client = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return {
    async sendRequest(name, request, { sessionToken, signal } = {}) {
      const route: RouteDefinition = apiRoutes[name];
      const { params, query, body } = request as RequestParts;
      const response = await client
        .request({
          method: route.method,
          url: buildPath(route.path, params),
          params: query,
          data: body,
          headers: {
            Authorization: sessionToken && `Bearer ${sessionToken}`,
            // `false` stops axios from declaring a form body on a POST request without a body.
            'Content-Type': body ? 'application/json' : false,
          },
          signal,
        })
        .catch(throwConnectionError);
      return parseResponse(route, response) as RouteResponse<typeof name>;
    },
  };
}
