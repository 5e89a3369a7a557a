import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createTestSession } from '../../dev/backend/createTestSession';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../dev/backend/temporaryDatabase';
import journal from '../migrations/meta/_journal.json';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
  withConnection,
  wrapClient,
} from '../src/database/connection';
import { setUpTestServer } from './support/setUpTestServer';
import { createTestClient } from './support/testClient';
import { createUpload, getCellIds } from './support/testData';

const server = setUpTestServer();
const databases: TemporaryDatabase[] = [];

afterAll(() => Promise.all(databases.map(database => database.drop())));

async function createEmptyDatabase(): Promise<string> {
  const database = await createTemporaryDatabase();
  databases.push(database);
  return database.url;
}

async function applyFirstMigrations(
  databaseUrl: string,
  migrationCount: number,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hexmile-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  await writeFile(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({ entries: journal.entries.slice(0, migrationCount) }),
  );
  await withConnection(databaseUrl, client =>
    migrate(wrapClient(client), { migrationsFolder: directory }),
  );
  await rm(directory, { recursive: true });
}

function readRowsByTable(databaseUrl: string) {
  return withConnection(databaseUrl, async client => {
    const tables = await client.query<{ name: string }>(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    );
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { name } of tables.rows) {
      const { rows } = await client.query(
        `SELECT * FROM ${name} ORDER BY ${name}`,
      );
      rowsByTable[name] = rows;
    }
    return rowsByTable;
  });
}

it('applies each migration once when several instances start together', async () => {
  const url = await createEmptyDatabase();
  await Promise.all([url, url, url].map(migrateDatabase));
  const { rowCount } = await withConnection(url, client =>
    client.query('SELECT FROM drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(journal.entries.length);
});

describe('a database of release 1.0.0', () => {
  let databaseUrl: string;

  beforeEach(async () => {
    databaseUrl = await createEmptyDatabase();
    await applyFirstMigrations(databaseUrl, 1);
    const insertStatements = await readFile(
      path.join(__dirname, 'fixtures/release-1.0.0.sql'),
      'utf8',
    );
    await withConnection(databaseUrl, client => client.query(insertStatements));
  });

  it('keeps every row through the migrations', async () => {
    const expectedRows = await readRowsByTable(databaseUrl);
    await migrateDatabase(databaseUrl);
    expect(await readRowsByTable(databaseUrl)).toMatchObject(expectedRows);
  });

  it('counts the takeover of a cell that was claimed before the migrations', async () => {
    await migrateDatabase(databaseUrl);
    const { app, context } = await server.createInstance({
      DATABASE_URL: databaseUrl,
    });
    const createClient = async (email: string) =>
      createTestClient(
        app,
        (await createTestSession(context, email)).sessionToken,
      );
    const hana = await createClient('hana@example.com');
    const omar = await createClient('omar@example.com');
    await omar.callRoute('uploadDrive', {
      body: createUpload({ cellIds: getCellIds(1, 1) }),
    });
    expect((await hana.callRoute('getSeason')).cellCount).toBe(2);
  });
});
