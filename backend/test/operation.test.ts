import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import { startDevelopmentBackend } from '../../dev/backend/startDevelopmentBackend';
import { isDatabaseOutage } from '../src/database/databaseErrors';
import { prepareStatement } from '../src/database/prepareStatement';
import { runTransaction } from '../src/database/transactions';
import { deleteUser } from '../src/repositories/userRepository';
import { startDatabaseProxy } from './support/databaseProxy';
import { setUpTestServer } from './support/setUpTestServer';
import { createHttpRequest, createTestClient } from './support/testClient';
import { createUpload } from './support/testData';

const server = setUpTestServer();

describe('a database outage', () => {
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.temporaryDatabase.url);
  });

  afterEach(() => proxy.stop());

  it('gives 503 until the database is back', async () => {
    const { app } = await server.createInstance({ DATABASE_URL: proxy.url });
    const client = createTestClient(
      app,
      (await server.createDriver('hana')).sessionToken,
    );
    const body = createUpload();
    await client.callRoute('getHealth');

    await proxy.stop();
    const errors = [
      await client.getRouteError('uploadDrive', { body }),
      await client.getRouteError('requestSignInLink', {
        body: { email: 'a@example.com' },
      }),
      await client.getRouteError('getHealth'),
    ];
    expect(errors).toMatchObject(
      Array(3).fill({ status: 503, code: 'service_unavailable' }),
    );

    await proxy.restart();
    expect(
      (await client.callRoute('uploadDrive', { body })).claimedCellCount,
    ).toBe(1);
  });

  it('rolls back an interrupted transaction and frees its pool slot', async () => {
    const { app, context } = await server.createInstance({
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: '1',
    });
    const hana = await server.createDriver('hana');
    const transactionResult = runTransaction(
      context.database,
      async transaction => {
        await deleteUser(transaction, hana.userId);
        await proxy.stop();
      },
    );
    expect(await transactionResult.catch(isDatabaseOutage)).toBe(true);

    await proxy.restart();
    expect(
      await createTestClient(app, hana.sessionToken).callRoute('getAccount'),
    ).toMatchObject({ id: hana.userId });
  });

  it('is recognized in the error of a prepared statement', async () => {
    const { context } = await server.createInstance({
      DATABASE_URL: proxy.url,
    });
    const executeStatement = prepareStatement('select_one', sql`SELECT 1`);
    await proxy.stop();
    expect(
      await executeStatement(context.database, {}).catch(isDatabaseOutage),
    ).toBe(true);
  });

  it('fails the development backend with one line that names DATABASE_URL', async () => {
    await proxy.stop();
    await expect(
      startDevelopmentBackend({
        databaseUrl: proxy.url,
        port: 0,
        shouldSeedWorld: true,
      }),
    ).rejects.toThrow(
      /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.+\)\. Check DATABASE_URL\.$/,
    );
  });
});

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../src/main.ts')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: server.temporaryDatabase.url,
        SMTP_URL: server.smtpSink.url,
        MAIL_FROM: 'sign-in@hexmile.test',
        PUBLIC_URL: 'https://hexmile.test',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
      },
    },
  );
  const exit = once(child, 'exit');
  let response: Promise<Response> | undefined;
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/Server listening at (http:[^"]+)/)?.[1];
    if (url) {
      const request = createHttpRequest('requestSignInLink', {
        body: { email: 'a@example.com' },
      });
      response = fetch(url + request.url, request);
    } else if (line.includes('incoming request')) {
      child.kill('SIGTERM');
    }
  }
  expect((await response)?.status).toBe(202);
  expect(await exit).toEqual([0, null]);
});
