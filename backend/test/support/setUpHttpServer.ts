import type { FastifyInstance } from 'fastify';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { TestApiServer } from '../../../test/support/apiTestDrivers';
import { loopbackHttpAdapter } from '../../../test/support/loopbackHttpAdapter';
import { startDatabaseProxy } from './databaseProxy';
import type { setUpTestServer } from './setUpTestServer';

type TestServer = ReturnType<typeof setUpTestServer>;

/** The real app on a loopback port, connected to its database through a proxy. */
class HttpServer implements TestApiServer {
  app!: FastifyInstance;
  baseUrl!: string;
  clock!: FakeClock;
  databaseProxy!: Awaited<ReturnType<typeof startDatabaseProxy>>;
  readonly httpAdapter = loopbackHttpAdapter;

  constructor(private readonly testServer: TestServer) {}

  async start(): Promise<void> {
    this.databaseProxy = await startDatabaseProxy(
      this.testServer.temporaryDatabase.url,
    );
    await this.startInstance(0);
  }

  /** Starts a new instance on the port of the closed `app`. */
  restartInstance(): Promise<void> {
    return this.startInstance(Number(new URL(this.baseUrl).port));
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.databaseProxy.stop();
  }

  getSignInToken(email: string): string {
    return this.testServer.smtpSink.mails.findLast(mail => mail.to === email)!
      .token;
  }

  private async startInstance(port: number): Promise<void> {
    const { app, context } = await this.testServer.createInstance({
      DATABASE_URL: this.databaseProxy.url,
    });
    context.getCurrentTime = () => new Date(this.clock.getTimeMs());
    this.app = app;
    this.baseUrl = await app.listen({ host: '127.0.0.1', port });
  }
}

/** Registers the hooks that serve the database of `testServer` to the app's own HTTP client. */
export function setUpHttpServer(testServer: TestServer): HttpServer {
  const server = new HttpServer(testServer);
  beforeAll(() => server.start());
  beforeEach(() => {
    server.clock = new FakeClock();
  });
  afterAll(() => server.stop());
  return server;
}
