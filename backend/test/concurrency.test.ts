import fc from 'fast-check';
import { getSeasonBounds } from '../../common/seasons';
import { closeEndedSeasons } from '../src/services/seasonService';
import { readCounters, recomputeCounters } from './support/counters';
import { findTablesContaining } from './support/databaseInspection';
import { createClub, getLeaderboard } from './support/driverActions';
import { setUpSharedTestServer } from './support/setUpTestServer';
import { createTestClient } from './support/testClient';
import {
  createUpload,
  DEFAULT_TIME,
  getCellIds,
  MONTEVIDEO_ID,
  PRAGUE_ID,
} from './support/testData';

const CLIENT_COUNT = 16;
const STEPS_PER_CLIENT = 10;

const server = setUpSharedTestServer();

const stepArbitrary = fc.record({
  cellIds: fc.shuffledSubarray(getCellIds(0, 150), {
    minLength: 20,
    maxLength: 80,
  }),
  claimedAtMs: fc.integer({
    min: getSeasonBounds('2026-10').startsAtMs,
    max: Date.parse(DEFAULT_TIME),
  }),
  distanceM: fc.integer({ min: 500, max: 90_000 }),
  cityId: fc.constantFrom(MONTEVIDEO_ID, PRAGUE_ID),
  shouldDeleteAccount: fc.nat(7).map(value => value === 0),
});

function runClients<Result>(
  runClient: (clientIndex: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(
    Array.from({ length: CLIENT_COUNT }, (_, clientIndex) =>
      runClient(clientIndex),
    ),
  );
}

/** Each client uploads to both instances, reads, changes city, and joins a club or deletes its account. */
async function runMixedWorkload() {
  const { app: secondApp } = await server.createInstance();
  const club = await createClub(await server.createDriver('founder'));
  const statusCodes = new Set<number>();
  const deletedUserIds: string[] = [];

  await runClients(async clientIndex => {
    const displayName = `client${clientIndex}`;
    let driver = await server.createDriver(displayName);
    const steps = fc.sample(stepArbitrary, {
      seed: clientIndex,
      numRuns: STEPS_PER_CLIENT,
      unbiased: true,
    });
    for (const { claimedAtMs, shouldDeleteAccount, ...fields } of steps) {
      const body = createUpload({
        ...fields,
        claimedAt: new Date(claimedAtMs).toISOString(),
      });
      const profile = {
        displayName,
        cityId: fields.cityId,
        carModelId: null,
        hidePublic: false,
      };
      const responses = await Promise.all([
        driver.sendRequest('uploadDrive', { body }),
        createTestClient(secondApp, driver.sessionToken).sendRequest(
          'uploadDrive',
          { body },
        ),
        driver.sendRequest('saveProfile', { body: profile }),
        driver.sendRequest('getSeason'),
        driver.sendRequest(
          shouldDeleteAccount ? 'deleteAccount' : 'joinClub',
          club,
        ),
      ]);
      // A request that arrives after its account's deletion is correctly refused with 401.
      responses
        .filter(
          response => !(shouldDeleteAccount && response.statusCode === 401),
        )
        .forEach(response => statusCodes.add(response.statusCode));
      if (shouldDeleteAccount) {
        deletedUserIds.push(driver.userId);
        driver = await server.createDriver(displayName);
      }
    }
  });

  return { statusCodes, deletedUserIds };
}

describe('a mixed workload of 16 clients on 2 instances', () => {
  let result: Awaited<ReturnType<typeof runMixedWorkload>>;

  beforeAll(async () => {
    result = await runMixedWorkload();
  });

  it('has no failed request', () => {
    expect(result.statusCodes).toEqual(new Set([200, 204]));
  });

  it('keeps every counter equal to a recount', async () => {
    expect(await readCounters(server.context)).toEqual(
      await recomputeCounters(server.context),
    );
  });

  it('leaves no row that refers to a deleted account', async () => {
    const { database } = server.context;
    expect(result.deletedUserIds).not.toEqual([]);
    for (const userId of result.deletedUserIds) {
      expect(await findTablesContaining(database, userId)).toEqual([]);
    }
  });
});

describe('simultaneous uploads', () => {
  beforeEach(() => server.reset());

  it('accepts contending uploads that assign a city to drivers who already hold cells', async () => {
    const drivers = await runClients(async index => {
      const driver = await server.createDriver(`client${index}`, {
        cityId: null,
      });
      await driver.uploadDrive({ cityId: null, cellIds: getCellIds(index, 1) });
      return driver;
    });
    const body = createUpload({
      cityId: PRAGUE_ID,
      cellIds: getCellIds(0, CLIENT_COUNT),
    });
    const responses = await Promise.all(
      drivers.map(driver => driver.sendRequest('uploadDrive', { body })),
    );
    expect(responses.map(response => response.statusCode)).toEqual(
      Array(CLIENT_COUNT).fill(200),
    );
  });

  it('counts 16 simultaneous uploads of one drive once', async () => {
    const hana = await server.createDriver('hana');
    const upload = createUpload({
      distanceM: 5000,
      cellIds: getCellIds(0, 20),
    });
    const results = await runClients(() => hana.uploadDrive(upload));
    expect(results).toMatchObject(
      Array(CLIENT_COUNT).fill({ claimedCellCount: 20 }),
    );
    expect((await getLeaderboard(hana)).ownRow.value).toBe(5000);
  });

  it('includes exactly the accepted uploads in the results when they race with closing the season', async () => {
    const drivers = await runClients(index =>
      server.createDriver(`client${index}`),
    );
    const rolloverTime = '2026-11-01T00:00:00Z';
    const pendingResponses = drivers.map(async (driver, index) =>
      driver.sendRequest('uploadDrive', {
        body: createUpload({ cellIds: getCellIds(index * 10, 10) }),
      }),
    );
    await Promise.race(pendingResponses);
    await closeEndedSeasons({
      ...server.context,
      getCurrentTime: () => new Date(rolloverTime),
    });
    const responses = await Promise.all(pendingResponses);

    server.currentTime = rolloverTime;
    const recaps = await Promise.all(
      drivers.map(driver => driver.callRoute('getSeasonRecap')),
    );
    expect(responses.map(response => response.statusCode)).toEqual(
      recaps.map(({ recap }) => (recap?.cellCount === 10 ? 200 : 409)),
    );
  });
});
