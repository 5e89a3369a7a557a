import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { computeAreaM2 } from '../../common/cells';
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
import { readCounters, recomputeCounters } from './support/counters';
import { getLeaderboard } from './support/driverActions';
import { setUpTestServer } from './support/setUpTestServer';
import { createTestClient } from './support/testClient';
import { createUpload, getCellIds } from './support/testData';

interface Release {
  version: string;
  migrationCount: number;
  hanaEmail: string;
  omarEmail: string;
  hanaCellCount: number;
}

const RELEASE_1_0_0: Release = {
  version: '1.0.0',
  migrationCount: 1,
  hanaEmail: 'hana@example.com',
  omarEmail: 'omar@example.com',
  hanaCellCount: 3,
};
const RELEASE_1_0_1: Release = {
  version: '1.0.1',
  migrationCount: 2,
  hanaEmail: 'driver1@example.com',
  omarEmail: 'driver2@example.com',
  hanaCellCount: 2,
};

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

async function createReleaseDatabase(
  { version, migrationCount }: Release,
  extraStatements = '',
): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await applyFirstMigrations(databaseUrl, migrationCount);
  const statements = await readFile(
    path.join(__dirname, `fixtures/release-${version}.sql`),
    'utf8',
  );
  await withConnection(databaseUrl, client =>
    client.query(statements + extraStatements),
  );
  return databaseUrl;
}

async function startUpgradedServer(databaseUrl: string) {
  await migrateDatabase(databaseUrl);
  const { app, context } = await server.createInstance({
    DATABASE_URL: databaseUrl,
  });
  return {
    context,
    async signIn(email: string) {
      const { sessionToken } = await createTestSession(context, email);
      return createTestClient(app, sessionToken);
    },
  };
}

it('applies each migration once when several instances start together', async () => {
  const url = await createEmptyDatabase();
  await Promise.all([url, url, url].map(migrateDatabase));
  const { rowCount } = await withConnection(url, client =>
    client.query('SELECT FROM drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(journal.entries.length);
});

describe.each([RELEASE_1_0_0, RELEASE_1_0_1])(
  'a database of release $version',
  release => {
    let databaseUrl: string;

    beforeEach(async () => {
      databaseUrl = await createReleaseDatabase(release);
    });

    it('keeps every row of the tables that hold no score', async () => {
      const expectedRows = await readRowsByTable(databaseUrl);
      for (const tableName of ['scores', 'area_scores', 'cell_losses']) {
        delete expectedRows[tableName];
      }
      await migrateDatabase(databaseUrl);
      expect(await readRowsByTable(databaseUrl)).toMatchObject(expectedRows);
    });

    it('has every counter equal to a recount', async () => {
      // No board of the fixtures has expired at this time.
      server.currentTime = '2026-09-20T10:00:00Z';
      const { context } = await startUpgradedServer(databaseUrl);
      expect(await readCounters(context)).toEqual(
        await recomputeCounters(context),
      );
    });

    it('serves the number of held cells', async () => {
      const { signIn } = await startUpgradedServer(databaseUrl);
      const hana = await signIn(release.hanaEmail);
      expect((await hana.callRoute('getSeason')).cellCount).toBe(
        release.hanaCellCount,
      );
    });

    it('counts the takeover of cells that were claimed before the migrations', async () => {
      const { signIn } = await startUpgradedServer(databaseUrl);
      const hana = await signIn(release.hanaEmail);
      const omar = await signIn(release.omarEmail);
      await omar.callRoute('uploadDrive', {
        body: createUpload({ cellIds: getCellIds(0, 7) }),
      });
      expect((await hana.callRoute('getSeason')).cellCount).toBe(0);
    });
  },
);

describe('the area boards of a week that spans New Year in release 1.0.1', () => {
  // The week ends on 2027-01-03. A drive of that local week can claim in either season.
  const NEW_YEAR_STATEMENTS = `
    INSERT INTO area_scores (user_id, board_key, value, city_id, country_code, hide_public)
    SELECT user_id, board_key, value, city_id, country_code, hide_public
    FROM profiles, (VALUES (202701031222, 9), (202701030122, 5), (202612310112, 5)) AS boards (board_key, value)
    WHERE display_name = 'hana';
    INSERT INTO cell_losses (user_id, season_id, day, cell_count)
    SELECT user_id, season_id, day::date, cell_count
    FROM profiles, (VALUES ('2026-12', '2026-12-30', 2), ('2027-01', '2026-12-31', 1)) AS losses (season_id, day, cell_count)
    WHERE display_name = 'hana';`;

  it.each([
    ['week', '2026-12-31T23:00:00Z', 7],
    ['week', '2027-01-01T03:00:00Z', 4],
    ['today', '2027-01-01T03:00:00Z', 4],
  ] as const)(
    'give period %s at %s an area of %d cells',
    async (period, time, expectedCellCount) => {
      server.currentTime = time;
      const { signIn } = await startUpgradedServer(
        await createReleaseDatabase(RELEASE_1_0_1, NEW_YEAR_STATEMENTS),
      );
      const hana = await signIn(RELEASE_1_0_1.hanaEmail);
      const { ownRow } = await getLeaderboard(hana, {
        metric: 'area',
        period,
        day: '2026-12-31',
      });
      expect(ownRow.value).toBe(computeAreaM2(expectedCellCount));
    },
  );
});
