import { AxiosError, type AxiosAdapter } from 'axios';
import {
  apiRoutes,
  STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
  type RouteName,
} from '../../../common/api';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { TestApiServer } from '../apiTestDrivers';
import { dispatchRequest, parseRequest, type ReceivedRequest } from './router';
import { RouteError, ServerState } from './serverState';

/** Implements every route of `apiRoutes`. The API contract suite keeps it equal to the backend. */
export class InMemoryApiServer implements TestApiServer {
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

  private readonly state = new ServerState(this.clock);
  private resumption = Promise.resolve();

  readonly httpAdapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    this.requests.push(request);
    await this.resumption;
    if (this.isUnreachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } = await this.handleRequest(request);
    if (this.isDroppingResponses) {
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

  listRequests(name: RouteName): ReceivedRequest[] {
    return this.requests.filter(request => request.name === name);
  }

  getSignInToken(email: string): string {
    const link = this.state.signInLinks.findLast(
      other => other.email === email,
    );
    if (!link) {
      throw new Error(`No sign-in link was sent to ${email}`);
    }
    return link.token;
  }

  private async handleRequest(request: ReceivedRequest) {
    try {
      if (
        this.refusal &&
        (this.refusal.routeName ?? request.name) === request.name
      ) {
        throw new RouteError(this.refusal.code);
      }
      return {
        status: apiRoutes[request.name].status,
        body: await dispatchRequest(this.state, request),
      };
    } catch (error) {
      if (!(error instanceof RouteError)) {
        throw error;
      }
      return {
        status: STATUS_BY_ERROR_CODE[error.code],
        body: { code: error.code, message: error.message },
      };
    }
  }
}
