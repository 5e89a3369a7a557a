import fc from 'fast-check';
import { renameDrive } from '../../src/database/driveRepository';
import { updatePlace } from '../../src/database/placeRepository';
import { searchHistory } from '../../src/database/searchHistory';
import { restoreTrip } from '../../src/database/tripRepository';
import type { SearchCriteria } from '../../src/shared/types/history';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { HOME, storeDriveBetween, TOWNS, WORK } from '../support/testPlaces';

const { pando, sauce } = TOWNS;
const ALL_ROWS = { offset: 0, limit: 10 };

let database: TestDatabase;
let homeId: string;

function runSearch(criteria: Partial<SearchCriteria>, page = ALL_ROWS) {
  return searchHistory(
    database,
    { text: '', sortOrder: 'newest', ...criteria },
    page,
  );
}

async function findIds(criteria: Partial<SearchCriteria>): Promise<string[]> {
  return (await runSearch(criteria)).entries.map(entry => entry.id);
}

beforeAll(async () => {
  database = await createTestDatabase();
  const { startPlaceId } = await storeDriveBetween(database, HOME, WORK, {
    id: 'commute',
    name: 'Año Nuevo at O’Neill’s',
    startedAtMs: Date.UTC(2026, 7, 3),
    distanceM: 8000,
    elevGainM: 100,
  });
  homeId = startPlaceId!;
  await updatePlace(database, homeId, { name: 'Große Straße' });
  await storeDriveBetween(database, HOME, pando, {
    id: 'first',
    startedAtMs: Date.UTC(2026, 7, 31),
  });
  await storeDriveBetween(database, pando, sauce, {
    id: 'second',
    startedAtMs: Date.UTC(2026, 8, 1),
  });
  await restoreTrip(database, {
    id: 'trip',
    name: 'Wine country',
    driveIds: ['first', 'second'],
  });
  await storeDriveBetween(database, sauce, WORK, {
    id: 'return',
    startedAtMs: Date.UTC(2026, 8, 5),
    elevGainM: null,
  });
  await storeDriveBetween(database, WORK, HOME, {
    id: 'train',
    needsConfirmation: true,
  });
});

it.each([
  ['', ['return', 'trip', 'commute']],
  ['  ANO   nuevo ', ['commute']],
  ['An\u0303o', ['commute']],
  ["o'neill's", ['commute']],
  ['nuevo año', ['commute']],
  ['grosse strasse', ['trip', 'commute']],
  ['wine', ['trip']],
  ['pand', ['trip']],
  ['sauce', ['return', 'trip']],
  ['Große Straße → Sauce', ['trip']],
  ['pando, sauce.', ['trip']],
  ['pando nuevo', []],
  ['%', []],
  ["' OR 1=1 --", []],
])('finds for the text %j the entries %j', async (text, expectedIds) => {
  expect(await findIds({ text })).toEqual(expectedIds);
});

it.each([
  ['longest', ['trip', 'commute', 'return']],
  ['mostClimb', ['commute', 'trip', 'return']],
] as const)(
  "sorts by %s, using a trip's sum",
  async (sortOrder, expectedIds) => {
    expect(await findIds({ sortOrder })).toEqual(expectedIds);
  },
);

it('filters by a place at either end', async () => {
  expect(await findIds({ placeId: homeId })).toEqual(['trip', 'commute']);
});

it('lists a trip inside dayRange as one entry', async () => {
  const dayRange = { firstDay: '2026-08-31', lastDay: '2026-09-01' };

  expect(await findIds({ dayRange })).toEqual(['trip']);
});

it('lists only the drives inside dayRange of a trip that extends beyond it', async () => {
  const dayRange = { firstDay: '2026-09-01', lastDay: '2026-09-30' };

  expect(await findIds({ dayRange })).toEqual(['return', 'second']);
});

it('totals the matches of all pages', async () => {
  expect(
    await runSearch({ placeId: homeId }, { offset: 1, limit: 1 }),
  ).toMatchObject({
    entries: [{ id: 'commute' }],
    driveCount: 3,
    distanceM: 18_000,
  });
});

it('finds a drive by any name that it is given', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async name => {
      await renameDrive(database, 'return', name);
      expect(await findIds({ text: name })).toContain('return');
    }),
    { seed: 1, numRuns: 40 },
  );
  await renameDrive(database, 'return', null);
});
