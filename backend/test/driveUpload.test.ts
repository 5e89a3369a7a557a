import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cellToParent } from 'h3-js';
import { getUtcDay } from '../../common/seasons';
import { MINUTE_MS, SECOND_MS } from '../../common/units';
import { createClaim } from '../src/services/createClaim';
import { readCounters } from './support/counters';
import {
  getHeldCells,
  getHistoryCellIds,
  getHolderNames,
  getLeaderboard,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { createUpload, DEFAULT_TIME, getCellIds } from './support/testData';

const CELL_IDS = getCellIds(0, 1);

const server = setUpTestServer();
let hana: TestDriver;
let detour: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  detour = await server.createDriver('detour');
});

describe('claiming', () => {
  it('takes over a cell', async () => {
    await hana.uploadDrive({ cellIds: CELL_IDS });
    await detour.uploadDrive({ cellIds: CELL_IDS });
    expect(await getHolderNames(hana, CELL_IDS)).toEqual(['detour']);
  });

  it("keeps a lost cell in the previous holder's history", async () => {
    await hana.uploadDrive({ cellIds: CELL_IDS });
    await detour.uploadDrive({ cellIds: CELL_IDS });
    expect(await getHistoryCellIds(hana)).toEqual(CELL_IDS);
  });

  it("counts only other drivers' cells as taken over", async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 2) });
    await detour.uploadDrive({ cellIds: getCellIds(2, 3) });
    expect(await hana.uploadDrive({ cellIds: getCellIds(0, 10) })).toEqual({
      seasonId: '2026-10',
      claimedCellCount: 10,
      takenOverCellCount: 3,
    });
  });

  it('keeps the later claim when an earlier one is uploaded after it', async () => {
    await detour.uploadDrive({ cellIds: CELL_IDS });
    const result = await hana.uploadDrive({
      cellIds: CELL_IDS,
      claimedAt: '2026-10-14T17:00:00+02:00',
    });
    expect(result.claimedCellCount).toBe(0);
    expect(await getHolderNames(hana, CELL_IDS)).toEqual(['detour']);
  });

  it('counts a repeated cell once', async () => {
    const result = await hana.uploadDrive({
      cellIds: [...CELL_IDS, ...CELL_IDS],
    });
    expect(result.claimedCellCount).toBe(1);
  });

  it('clamps a future claimedAt to the server time', async () => {
    await hana.uploadDrive({
      cellIds: CELL_IDS,
      claimedAt: '2031-01-01T12:00:00Z',
    });
    expect(await getHeldCells(hana, CELL_IDS)).toMatchObject([
      { claimedAt: DEFAULT_TIME, seasonId: '2026-10' },
    ]);
  });

  it('counts a drive with a future day toward today', async () => {
    await hana.uploadDrive({
      distanceM: 700,
      claimedAt: '2031-01-01T12:00:00Z',
    });
    expect((await getLeaderboard(hana, { period: 'today' })).ownRow.value).toBe(
      700,
    );
  });

  it('rejects a claim from an earlier season and stores nothing', async () => {
    const body = createUpload({ claimedAt: '2026-09-30T23:59:59.999Z' });
    expect(await hana.getRouteError('uploadDrive', { body })).toMatchObject({
      status: 409,
      code: 'season_ended',
      message: 'Season ended before sync',
    });
    expect(await getHistoryCellIds(hana)).toEqual([]);
  });
});

describe('an upload without cells', () => {
  it('claims nothing', async () => {
    expect(await hana.uploadDrive({ cellIds: [] })).toMatchObject({
      claimedCellCount: 0,
      takenOverCellCount: 0,
    });
  });

  it('counts for distance', async () => {
    await hana.uploadDrive({ cellIds: [], distanceM: 700 });
    expect((await getLeaderboard(hana)).ownRow.value).toBe(700);
  });
});

describe('repeating an upload ID', () => {
  it('returns the first result and changes nothing', async () => {
    const id = randomUUID();
    const firstResult = await hana.uploadDrive({ id });
    await detour.uploadDrive();
    const counters = await readCounters(server.context);
    expect(await hana.uploadDrive({ id, cellIds: getCellIds(0, 9) })).toEqual(
      firstResult,
    );
    expect(await readCounters(server.context)).toEqual(counters);
  });

  it('returns the first result after the season ended', async () => {
    const upload = createUpload();
    const firstResult = await hana.uploadDrive(upload);
    server.currentTime = '2026-11-01T00:00:00Z';
    expect(await hana.uploadDrive(upload)).toEqual(firstResult);
  });

  it('is a new drive for another driver', async () => {
    const id = randomUUID();
    await hana.uploadDrive({ id });
    expect((await detour.uploadDrive({ id })).takenOverCellCount).toBe(1);
  });
});

describe('validation', () => {
  it('accepts 5,000 cells', async () => {
    expect(
      (await hana.uploadDrive({ cellIds: getCellIds(0, 5000) }))
        .claimedCellCount,
    ).toBe(5000);
  });

  it('accepts a cityId that is not in the city table', async () => {
    expect((await hana.uploadDrive({ cityId: '1' })).claimedCellCount).toBe(1);
  });

  it.each([
    ['5,001 cells', 'cellIds', { cellIds: getCellIds(0, 5001) }],
    ['a malformed cell', 'cellIds', { cellIds: ['not-a-cell'] }],
    [
      'a resolution 8 cell',
      'cellIds',
      { cellIds: [cellToParent(CELL_IDS[0]!, 8)] },
    ],
    [
      '300 cells in 2 minutes',
      'cellIds',
      { cellIds: getCellIds(0, 300), durationS: 120 },
    ],
    [
      'an average of 360 km/h',
      'distanceM',
      { distanceM: 360_000, durationS: 3600 },
    ],
    ['a negative distance', 'distanceM', { distanceM: -1 }],
    ['a duration of a year', 'durationS', { durationS: 31_536_000 }],
    ['a day before the drive', 'day', { day: '2026-10-12' }],
    ['a day after the drive', 'day', { day: '2026-10-16' }],
    ['a day that does not exist', 'day', { day: '2026-02-30' }],
    [
      'a claimedAt without a time zone',
      'claimedAt',
      { claimedAt: '2026-10-14T10:00:00' },
    ],
    ['a coordinate', 'latitude', { latitude: -34.9 }],
  ])('rejects %s and names %s', async (_description, field, changes) => {
    const error = await hana.getRouteError('uploadDrive', {
      body: { ...createUpload(), ...changes },
    });
    expect(error).toMatchObject({
      status: 400,
      code: 'invalid_request',
      field,
    });
  });

  it('accepts the local start date in every time zone', () => {
    const nowMs = Date.parse(DEFAULT_TIME);
    const driveArbitrary = fc.record({
      endMs: fc.integer({ min: Date.parse('2026-10-01'), max: nowMs }),
      durationS: fc.integer({ min: 120, max: 200_000 }),
      utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    });
    fc.assert(
      fc.property(driveArbitrary, ({ endMs, durationS, utcOffsetMinutes }) => {
        const day = getUtcDay(
          endMs - durationS * SECOND_MS + utcOffsetMinutes * MINUTE_MS,
        );
        const upload = createUpload({
          claimedAt: new Date(endMs).toISOString(),
          durationS,
          day,
        });
        expect(createClaim(hana.userId, upload, nowMs).day).toBe(day);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
