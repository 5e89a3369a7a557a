import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {
  apiRoutes,
  STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
  type RouteName,
} from '../../common/api';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { TestApiServer } from './apiTestDrivers';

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

export interface ServerResponse {
  status: number;
  body: unknown;
}

export class RouteError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

function parseRequest(config: InternalAxiosRequestConfig): ReceivedRequest {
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

/** Records the requests of an app, and has switches that make the server slow, unreachable or refusing. */
export abstract class InstrumentedApiServer implements TestApiServer {
  readonly baseUrl = '/api';
  readonly clock = new FakeClock();
  /** Every request that a client sent, including those that failed. */
  readonly requests: ReceivedRequest[] = [];
  /** Fails each request with a network error before it is handled. */
  isUnreachable = false;
  /** Handles each request, and then fails it with a timeout. */
  isDroppingResponses = false;
  /** Answers with this error. Without `routeName`, it applies to every route. */
  refusal: { code: ApiErrorCode; routeName?: RouteName } | null = null;

  private resumption = Promise.resolve();
  private nextLoss: {
    routeName: RouteName;
    becomesUnreachable: boolean;
  } | null = null;

  readonly httpAdapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    this.requests.push(request);
    await this.resumption;
    if (this.isUnreachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } = await this.createResponse(request);
    if (this.consumeLoss(request.name) || this.isDroppingResponses) {
      throw new AxiosError(
        `timeout of ${config.timeout}ms exceeded`,
        AxiosError.ETIMEDOUT,
        config,
      );
    }
    return {
      config,
      status,
      statusText: '',
      headers: {},
      data: JSON.stringify(body) ?? '',
    };
  };

  /** Makes the server slow: requests wait until the returned function is called. */
  pauseRequests(): () => void {
    let resumeRequests!: () => void;
    this.resumption = new Promise(resolve => {
      resumeRequests = resolve;
    });
    return resumeRequests;
  }

  /** Like `isDroppingResponses`, for the next request of one route. */
  loseNextResponse(
    routeName: RouteName,
    { becomesUnreachable = false } = {},
  ): void {
    this.nextLoss = { routeName, becomesUnreachable };
  }

  listRequests(name: RouteName): ReceivedRequest[] {
    return this.requests.filter(request => request.name === name);
  }

  abstract getSignInToken(email: string): string;

  /** A thrown RouteError becomes an error response. */
  protected abstract handleRequest(
    request: ReceivedRequest,
  ): Promise<ServerResponse>;

  private consumeLoss(routeName: RouteName): boolean {
    if (this.nextLoss?.routeName !== routeName) {
      return false;
    }
    this.isUnreachable = this.nextLoss.becomesUnreachable;
    this.nextLoss = null;
    return true;
  }

  private async createResponse(
    request: ReceivedRequest,
  ): Promise<ServerResponse> {
    try {
      if (
        this.refusal &&
        (this.refusal.routeName ?? request.name) === request.name
      ) {
        throw new RouteError(this.refusal.code);
      }
      return await this.handleRequest(request);
    } catch (error) {
      if (!(error instanceof RouteError)) {
        throw error;
      }
      const { code, message } = error;
      return { status: STATUS_BY_ERROR_CODE[code], body: { code, message } };
    }
  }
}
