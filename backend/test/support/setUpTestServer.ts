import type { FastifyInstance } from 'fastify';
import type { DriveUpload, ProfileInput } from '../../../common/api';
import { createLocalConfig } from '../../../dev/backend/createLocalConfig';
import { createTestSession } from '../../../dev/backend/createTestSession';
import { startSmtpSink, type SmtpSink } from '../../../dev/backend/smtpSink';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../../dev/backend/temporaryDatabase';
import type { Config } from '../../src/config';
import { createApp } from '../../src/createApp';
import {
  closeServiceContext,
  createServiceContext,
} from '../../src/createServiceContext';
import { migrateDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import type { ServiceContext } from '../../src/services/serviceContext';
import { deleteAllRows } from './databaseInspection';
import { createTestClient } from './testClient';
import { createUpload, DEFAULT_TIME, MONTEVIDEO_ID } from './testData';

type Environment = Partial<Record<keyof Config, string>>;

export type TestDriver = Awaited<ReturnType<TestServer['createDriver']>>;

/** The real app on a temporary database, with a local SMTP sink and a clock that tests set. */
class TestServer {
  app!: FastifyInstance;
  context!: ServiceContext;
  smtpSink!: SmtpSink;
  temporaryDatabase!: TemporaryDatabase;
  currentTime = DEFAULT_TIME;
  logLines: string[] = [];
  private instances: { app: FastifyInstance; context: ServiceContext }[] = [];
  private driverCount = 0;

  async start(environment: Environment): Promise<void> {
    this.temporaryDatabase = await createTemporaryDatabase();
    this.smtpSink = await startSmtpSink();
    await migrateDatabase(this.temporaryDatabase.url);
    ({ app: this.app, context: this.context } =
      await this.createInstance(environment));
  }

  /** Creates a server instance on the same database and clock. */
  async createInstance(environment: Environment = {}) {
    const config = createLocalConfig({
      DATABASE_URL: this.temporaryDatabase.url,
      SMTP_URL: this.smtpSink.url,
      ...environment,
    });
    const logger = createLogger('info', {
      write: line => this.logLines.push(line),
    });
    const context = {
      ...createServiceContext(config, logger),
      getCurrentTime: () => new Date(this.currentTime),
    };
    const instance = { app: await createApp(config, context), context };
    this.instances.push(instance);
    return instance;
  }

  async reset(): Promise<void> {
    this.currentTime = DEFAULT_TIME;
    this.logLines = [];
    this.smtpSink.mails.length = 0;
    await deleteAllRows(this.context.database);
  }

  async stop(): Promise<void> {
    for (const { app, context } of this.instances) {
      await app.close();
      await closeServiceContext(context);
    }
    await this.smtpSink.close();
    await this.temporaryDatabase.drop();
  }

  createClient(sessionToken?: string) {
    return createTestClient(this.app, sessionToken);
  }

  /** Creates a signed-in driver whose default city is Montevideo. */
  async createDriver(
    displayName: string,
    overrides: Partial<ProfileInput> = {},
  ) {
    const email = `driver${++this.driverCount}@example.com`;
    const profile = {
      displayName,
      cityId: MONTEVIDEO_ID,
      carModelId: null,
      hidePublic: false,
      ...overrides,
    };
    const { sessionToken, account } = await createTestSession(
      this.context,
      email,
      profile,
    );
    const client = this.createClient(sessionToken);
    return {
      ...client,
      email,
      sessionToken,
      userId: account.id,
      /** The request parts that address this driver on a `/friends/:userId` route. */
      asTarget: { params: { userId: account.id } },
      updateProfile: (changes: Partial<ProfileInput>) =>
        client.callRoute('saveProfile', { body: { ...profile, ...changes } }),
      uploadDrive: (upload: Partial<DriveUpload> = {}) =>
        client.callRoute('uploadDrive', {
          body: createUpload({ claimedAt: this.currentTime, ...upload }),
        }),
    };
  }
}

/** Registers the hooks that give all tests of the calling file one database. */
export function setUpSharedTestServer(
  environment: Environment = {},
): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(environment));
  afterAll(() => server.stop());
  return server;
}

/** Registers the hooks that give each test of the calling file an empty database. */
export function setUpTestServer(environment: Environment = {}): TestServer {
  const server = setUpSharedTestServer(environment);
  beforeEach(() => server.reset());
  return server;
}
