import type { FastifyInstance, InjectOptions } from 'fastify';
import { setUpTestServer } from '../../backend/test/support/setUpTestServer';
import type { SmtpSink } from '../../dev/backend/smtpSink';
import {
  InstrumentedApiServer,
  type ReceivedRequest,
} from './InstrumentedApiServer';

/** The real backend on PostgreSQL, behind an HTTP adapter that needs no socket. */
export class BackendApiServer extends InstrumentedApiServer {
  private readonly responses: Promise<unknown>[] = [];

  constructor(
    private readonly app: FastifyInstance,
    readonly smtpSink: SmtpSink,
  ) {
    super();
  }

  getSignInToken(email: string): string {
    return this.smtpSink.mails.findLast(mail => mail.to === email)!.token;
  }

  /** Refuses further requests, and waits for those in progress. */
  async disconnect(): Promise<void> {
    this.isUnreachable = true;
    await Promise.all(this.responses);
  }

  protected async handleRequest({
    method,
    url,
    headers,
    body,
  }: ReceivedRequest) {
    const response = this.app.inject({
      method,
      url,
      headers,
      body,
    } as InjectOptions);
    this.responses.push(response);
    const { statusCode, payload } = await response;
    return {
      status: statusCode,
      body: payload ? JSON.parse(payload) : undefined,
    };
  }
}

/** Registers the hooks that give each test the real backend on an empty database. */
export function setUpBackend(): () => BackendApiServer {
  const testServer = setUpTestServer();
  let server: BackendApiServer;

  beforeEach(() => {
    const { app, context, smtpSink } = testServer;
    server = new BackendApiServer(app, smtpSink);
    context.getCurrentTime = () => new Date(server.clock.getTimeMs());
    // Responses arrive at any time, so the updates that they cause cannot be wrapped in act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });
  afterEach(() => server.disconnect());
  return () => server;
}
