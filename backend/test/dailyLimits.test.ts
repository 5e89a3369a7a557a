import { readCounters } from './support/counters';
import { getLeaderboard } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { createUpload, getCellIds } from './support/testData';

const REFUSAL = { status: 409, code: 'daily_limit_reached' };

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

function getUploadError(fields: Parameters<typeof createUpload>[0]) {
  return hana.getRouteError('uploadDrive', { body: createUpload(fields) });
}

async function getSeasonDistanceM(driver: TestDriver): Promise<number> {
  return (await getLeaderboard(driver)).ownRow.value;
}

it('refuses a single upload of 54,432 km', async () => {
  expect(
    await getUploadError({ distanceM: 54_432_000, durationS: 604_800 }),
  ).toMatchObject(REFUSAL);
});

it('accepts only two of five simultaneous uploads of 900 km', async () => {
  await Promise.allSettled(
    Array.from({ length: 5 }, () => hana.uploadDrive({ distanceM: 900_000 })),
  );
  expect(await getSeasonDistanceM(hana)).toBe(1_800_000);
});

it('refuses the 12,001st cell of a day', async () => {
  for (const cellCount of [5000, 5000, 2000]) {
    await hana.uploadDrive({ cellIds: getCellIds(0, cellCount) });
  }
  expect(await getUploadError({ cellIds: getCellIds(0, 1) })).toMatchObject({
    ...REFUSAL,
    field: 'cellIds',
  });
});

describe('after exactly 2,500 km on one day', () => {
  const lastUpload = createUpload({ distanceM: 700_000 });

  beforeEach(async () => {
    await hana.uploadDrive({ distanceM: 900_000 });
    await hana.uploadDrive({ distanceM: 900_000 });
    await hana.uploadDrive(lastUpload);
  });

  it('refuses one more metre', async () => {
    expect(await getUploadError({ distanceM: 1 })).toEqual({
      ...REFUSAL,
      field: 'distanceM',
      message:
        'distanceM would bring the total of day 2026-10-14 to 2500001; the maximum is 2500000',
    });
  });

  it('refuses a drive whose future day counts as that day', async () => {
    expect(
      await getUploadError({ claimedAt: '2031-01-01T12:00:00Z' }),
    ).toMatchObject(REFUSAL);
  });

  it('changes no counter for a refused upload', async () => {
    const counters = await readCounters(server.context);
    await getUploadError({ cellIds: getCellIds(0, 9) });
    expect(await readCounters(server.context)).toEqual(counters);
  });

  it('answers a repetition of the last upload', async () => {
    expect((await hana.uploadDrive(lastUpload)).claimedCellCount).toBe(1);
  });

  it('accepts the late upload of an earlier day', async () => {
    await hana.uploadDrive({
      distanceM: 1000,
      claimedAt: '2026-10-13T12:00:00Z',
    });
    expect(await getSeasonDistanceM(hana)).toBe(2_501_000);
  });

  it("accepts another account's upload", async () => {
    const detour = await server.createDriver('detour');
    await detour.uploadDrive({ distanceM: 1000 });
    expect(await getSeasonDistanceM(detour)).toBe(1000);
  });
});
