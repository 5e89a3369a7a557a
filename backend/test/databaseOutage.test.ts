import { startDevelopmentBackend } from '../../dev/backend/startDevelopmentBackend';
import { runTransaction } from '../src/database/transactions';
import { deleteUser } from '../src/repositories/userRepository';
import { startDatabaseProxy } from './support/databaseProxy';
import { setUpTestServer } from './support/setUpTestServer';
import { createTestClient, type TestClient } from './support/testClient';
import { createUpload } from './support/testData';

const server = setUpTestServer();

describe('a database outage', () => {
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.temporaryDatabase.url);
  });

  afterEach(() => proxy.stop());

  async function createProxiedClient() {
    const { app, context } = await server.createInstance({
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: '1',
    });
    const { sessionToken, userId } = await server.createDriver('hana');
    const client = createTestClient(app, sessionToken);
    await client.callRoute('getHealth');
    return { client, database: context.database, userId };
  }

  it.each([
    ['uploadDrive', createUpload()],
    ['requestSignInLink', { email: 'a@example.com' }],
    ['getHealth', undefined],
  ] as const)('makes %s return 503', async (name, body) => {
    const { client } = await createProxiedClient();
    await proxy.stop();
    expect(await client.getRouteError(name, { body })).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });
  });

  it('makes getHealth return 503 by its own timeout if packets are dropped', async () => {
    const { client } = await createProxiedClient();
    proxy.dropPackets();
    expect(await client.getRouteError('getHealth')).toMatchObject({
      status: 503,
      message: 'The database did not answer within 2000 ms',
    });
  });

  describe('that interrupts a transaction', () => {
    let client: TestClient;

    beforeEach(async () => {
      const proxied = await createProxiedClient();
      const result = runTransaction(proxied.database, async transaction => {
        await deleteUser(transaction, proxied.userId);
        await proxy.stop();
      });
      await Promise.allSettled([result]);
      await proxy.restart();
      client = proxied.client;
    });

    it('rolls the transaction back', async () => {
      const { profile } = await client.callRoute('getAccount');
      expect(profile?.displayName).toBe('hana');
    });

    it('frees the pool slot for the next transaction', async () => {
      const result = await client.callRoute('uploadDrive', {
        body: createUpload(),
      });
      expect(result.claimedCellCount).toBe(1);
    });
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
