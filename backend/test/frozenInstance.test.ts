import { once } from 'node:events';
import type { PoolClient } from 'pg';
import { waitForBlockedQueries } from './support/databaseInspection';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { createUpload } from './support/testData';

const POOL_SIZE = 4;

const server = setUpTestServer({ DATABASE_POOL_SIZE: String(POOL_SIZE) });
let hana: TestDriver;
let frozenConnection: PoolClient;

// To PostgreSQL, a frozen instance is a transaction that holds locks and sends no statement.
beforeEach(async () => {
  hana = await server.createDriver('hana');
  await hana.uploadDrive();
  const { context } = await server.createInstance();
  frozenConnection = await context.database.transactionPool.connect();
  await frozenConnection.query('BEGIN; SELECT FROM cell_claims FOR UPDATE');
});

afterEach(() => frozenConnection.release(true));

describe('while another instance is frozen with a locked cell', () => {
  it('refuses an upload of that cell with 503', async () => {
    expect(
      await hana.getRouteError('uploadDrive', { body: createUpload() }),
    ).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });
  });

  it.each(['getHealth', 'getSeason'] as const)(
    'serves %s while more uploads wait than there are connections',
    async name => {
      const uploads = Promise.allSettled(
        Array.from({ length: 2 * POOL_SIZE }, () => hana.uploadDrive()),
      );
      await waitForBlockedQueries(server.temporaryDatabase.url, POOL_SIZE / 2);
      const { statusCode } = await hana.sendRequest(name);
      await frozenConnection.query('ROLLBACK');
      // Had the read waited for a connection, the upload that held it would have timed out first.
      const failedUploads = (await uploads).filter(
        result => result.status === 'rejected',
      );
      expect({ statusCode, failedUploads }).toEqual({
        statusCode: 200,
        failedUploads: [],
      });
    },
  );

  it('accepts the upload once PostgreSQL has ended the frozen transaction', async () => {
    await once(frozenConnection, 'error');
    expect((await hana.uploadDrive()).claimedCellCount).toBe(1);
  });
});
