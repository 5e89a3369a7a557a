import { z } from 'zod';
import { apiRoutes, type RouteDefinition } from '../../../common/api';
import {
  InstrumentedApiServer,
  RouteError,
  type ReceivedRequest,
} from '../InstrumentedApiServer';
import { accountHandlers } from './accountHandlers';
import { DEFAULT_FIXTURES, type Fixtures } from './fixtures';
import { assertOrReject, ServerState } from './serverState';
import { territoryHandlers } from './territoryHandlers';

type Handler = (state: ServerState, request: object) => unknown;

const HANDLERS = { ...accountHandlers, ...territoryHandlers };

function validatePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) {
    throw new RouteError('invalid_request', z.prettifyError(result.error));
  }
  return result?.data;
}

/**
 * Validates every route of `apiRoutes`, stores accounts and uploads, and answers the other routes
 * from `fixtures`. A test of a game rule uses `setUpBackend` instead.
 */
export class InMemoryApiServer extends InstrumentedApiServer {
  /** Fixed responses, which take precedence over the stored state. */
  readonly fixtures: Fixtures = { ...DEFAULT_FIXTURES };

  private readonly state = new ServerState(this.clock);

  getSignInToken(email: string): string {
    const link = this.state.signInLinks.findLast(
      other => other.email === email,
    );
    if (!link) {
      throw new Error(`No sign-in link was sent to ${email}`);
    }
    return link.token;
  }

  protected async handleRequest({
    name,
    headers,
    params,
    query,
    body,
  }: ReceivedRequest) {
    const route: RouteDefinition = apiRoutes[name];
    const request = {
      ...this.authenticateRequest(route, String(headers.Authorization)),
      params: validatePart(route.params, params),
      query: validatePart(route.query, query),
      body: validatePart(route.body, body),
    };
    const handler = HANDLERS[name] as Handler | undefined;
    const response =
      this.fixtures[name] ?? (await handler?.(this.state, request));
    if (route.response && response === undefined) {
      throw new Error(`Route ${name} has no handler; set fixtures.${name}`);
    }
    // As on the real server, the schema removes every field that the route does not declare.
    return { status: route.status, body: route.response?.parse(response) };
  }

  private authenticateRequest(
    { auth }: RouteDefinition,
    authorization: string,
  ) {
    const sessionToken = authorization.replace('Bearer ', '');
    const viewerId = this.state.accountIdsBySessionToken.get(sessionToken);
    const viewer = this.state.accounts.find(({ id }) => id === viewerId);
    assertOrReject(auth === 'none' || viewer, 'unauthorized');
    assertOrReject(auth !== 'profile' || viewer?.profile, 'profile_required');
    return { sessionToken, viewer };
  }
}
