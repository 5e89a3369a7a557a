import type { Database } from '../../../src/database/createDatabase';
import {
  deleteDrive,
  insertDrive,
} from '../../../src/database/driveRepository';
import { getCalendarPeriod } from '../../../src/domain/periods/calendarPeriods';
import { getComparisonRange } from '../../../src/domain/periods/getComparisonRange';
import { readPeriodStatistics } from '../../../src/services/statistics/readPeriodStatistics';
import type { Drive } from '../../../src/shared/types/drive';
import { createTestDatabase } from '../../support/createTestDatabase';
import {
  createTestDrive,
  createTestRoute,
  storeTestDrive,
} from '../../support/createTestDrive';

const MONTEVIDEO = { latitude: -34.905, longitude: -56.19 };
const MINAS = { latitude: -34.376, longitude: -55.238 };

let database: Database;

function storeDrive(
  startTime: string,
  overrides: Partial<Drive> = {},
  origin = MONTEVIDEO,
) {
  const startedAtMs = Date.parse(startTime);
  return storeTestDrive(
    database,
    { startedAtMs, ...overrides },
    createTestRoute(startedAtMs, origin),
  );
}

function readStatistics(unit: 'week' | 'month' | 'year', day = '2027-01-01') {
  return readPeriodStatistics(database, getCalendarPeriod(unit, day), null);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('totals', () => {
  it('add up the drives of the period', async () => {
    const { cellCount } = await storeDrive('2027-01-04T08:00Z');
    await storeDrive('2027-01-04T18:00Z');
    await storeDrive('2027-01-31T23:59Z');
    await storeDrive('2027-02-01T00:00Z');

    expect((await readStatistics('month')).totals).toEqual({
      distanceM: 15_000,
      durationS: 1200,
      driveCount: 3,
      activeDayCount: 2,
      newCellCount: cellCount,
    });
  });

  it('assign each drive to the year of its local day', async () => {
    await storeDrive('2027-01-01T02:00Z', {
      utcOffsetMinutes: -180,
      distanceM: 2026,
    });
    await storeDrive('2026-12-31T12:00Z', {
      utcOffsetMinutes: 780,
      distanceM: 2027,
    });

    expect((await readStatistics('year', '2026-01-01')).totals.distanceM).toBe(
      2026,
    );
    expect((await readStatistics('year', '2027-01-01')).totals.distanceM).toBe(
      2027,
    );
  });

  it('chart a week across the new year from Monday to Sunday', async () => {
    for (const day of [
      '2026-12-27',
      '2026-12-28',
      '2027-01-03',
      '2027-01-04',
    ]) {
      await storeDrive(day);
    }

    const { bars } = await readStatistics('week');

    expect(bars.map(bar => bar.distanceM)).toEqual([
      5000,
      null,
      null,
      null,
      null,
      null,
      5000,
    ]);
  });

  it('of a comparison end at the same local time of day', async () => {
    await storeDrive('2026-12-08T08:59-03:00', {
      utcOffsetMinutes: -180,
      distanceM: 1000,
    });
    await storeDrive('2026-12-08T09:01+09:00', {
      utcOffsetMinutes: 540,
      distanceM: 2000,
    });
    const period = getCalendarPeriod('month', '2027-01-08');
    const range = getComparisonRange(
      period,
      Date.parse('2027-01-08T09:00Z'),
      '2026-12-08',
    );

    const { comparison } = await readPeriodStatistics(database, period, range);

    expect(comparison!.totals.distanceM).toBe(1000);
  });
});

it('ignores drives that do not count', async () => {
  await storeDrive('2027-01-08', { needsConfirmation: true });
  await insertDrive(database, createTestDrive({ status: 'finalizing' }));
  await insertDrive(database, createTestDrive({ status: 'discarded' }));

  expect(await readStatistics('month')).toMatchObject({
    totals: { driveCount: 0, distanceM: 0 },
    distancesByDay: new Map(),
    records: [],
    towns: [],
  });
});

describe('records', () => {
  async function listRecords() {
    const { records } = await readStatistics('month');
    return records.map(({ field, value, drive }) => [field, value, drive.name]);
  }

  it('name the best drive of the period in each field', async () => {
    await storeDrive('2026-12-31', { distanceM: 900_000 });
    await storeDrive('2027-01-02', { name: 'Long', distanceM: 80_000 });
    await storeDrive('2027-01-03', { name: 'Steep', elevGainM: 700 });
    await storeDrive('2027-01-04', { name: 'High', maxAltM: 2000 });
    const { cellCount } = await storeDrive(
      '2027-01-05',
      { name: 'New' },
      MINAS,
    );

    expect(await listRecords()).toEqual([
      ['distanceM', 80_000, 'Long'],
      ['elevGainM', 700, 'Steep'],
      ['maxAltM', 2000, 'High'],
      ['newCellCount', cellCount, 'New'],
    ]);
  });

  it('stay with the earlier drive in a tie', async () => {
    await storeDrive('2027-01-03', { name: 'Later' });
    await storeDrive('2027-01-02', { name: 'Earlier' });

    expect(await listRecords()).toContainEqual(['distanceM', 5000, 'Earlier']);
  });

  it('omit unmeasured altitudes, and a climb or a cell count of 0', async () => {
    await storeDrive('2026-12-31');
    await storeDrive('2027-01-02', { elevGainM: 0, maxAltM: null });

    expect(await listRecords()).toEqual([['distanceM', 5000, null]]);
  });

  it('include a highest point below sea level', async () => {
    await storeDrive('2027-01-02', { maxAltM: -2 });

    expect(await listRecords()).toContainEqual(['maxAltM', -2, null]);
  });
});

describe('towns', () => {
  it('have their first visit ever, latest first', async () => {
    const minasDrive = await storeDrive('2027-01-02', {}, MINAS);
    await storeDrive('2027-01-05');
    const firstDrive = await storeDrive('2026-03-01');

    expect((await readStatistics('month')).towns).toMatchObject([
      {
        name: 'Minas',
        firstVisitDay: '2027-01-02',
        firstDriveId: minasDrive.id,
      },
      {
        name: 'Montevideo',
        firstVisitDay: '2026-03-01',
        firstDriveId: firstDrive.id,
      },
    ]);
  });

  it('omit a town that only another period visited', async () => {
    await storeDrive('2026-12-31', {}, MINAS);

    expect((await readStatistics('month')).towns).toEqual([]);
  });

  it('take no first visit from a deleted or an unconfirmed drive', async () => {
    await deleteDrive(database, (await storeDrive('2026-03-01')).id);
    await storeDrive('2026-04-01', { needsConfirmation: true });
    await storeDrive('2027-01-05');

    expect((await readStatistics('month')).towns).toMatchObject([
      { firstVisitDay: '2027-01-05' },
    ]);
  });
});
