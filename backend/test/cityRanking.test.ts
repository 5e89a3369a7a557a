import type { ProfileInput } from '../../common/api';
import { createFriendship } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds, SALTO_ID } from './support/testData';

const server = setUpTestServer();
let nextCellIndex: number;

beforeEach(() => {
  nextCellIndex = 0;
});

async function createHolder(
  displayName: string,
  cellCount: number,
  profile?: Partial<ProfileInput>,
) {
  const driver = await server.createDriver(displayName, profile);
  await driver.uploadDrive({
    cellIds: getCellIds(nextCellIndex, cellCount),
    cityId: null,
  });
  nextCellIndex += cellCount;
  return driver;
}

async function getRanking(driver: TestDriver) {
  return (await driver.callRoute('getSeason')).cityRanking;
}

it('names the nearest driver with more cells as the rival', async () => {
  await createHolder('nightowl', 9);
  const detour = await createHolder('detour', 5);
  await createHolder('coastline', 3);
  const hana = await createHolder('hana', 3);

  expect(await getRanking(hana)).toEqual({
    city: expect.objectContaining({ name: 'Montevideo' }),
    rank: 3,
    rival: {
      userId: detour.userId,
      displayName: 'detour',
      car: null,
      cellCount: 5,
    },
  });
});

it.each([4, 5])(
  'names the runner-up with %d cells to a leader with 5',
  async cellCount => {
    const hana = await createHolder('hana', 5);
    await createHolder('detour', cellCount);
    await createHolder('coastline', 1);

    expect(await getRanking(hana)).toMatchObject({
      rank: 1,
      rival: { displayName: 'detour', cellCount },
    });
  },
);

it.each([
  ['a driver of another city', { cityId: SALTO_ID }],
  ['a hidden stranger', { hidePublic: true }],
])('ignores %s', async (_description, profile) => {
  await createHolder('detour', 5, profile);
  const hana = await createHolder('hana', 3);

  expect(await getRanking(hana)).toMatchObject({ rank: 1, rival: null });
});

it('ignores a driver who has lost every cell', async () => {
  await createHolder('detour', 2);
  const hana = await server.createDriver('hana');
  await hana.uploadDrive({ cellIds: getCellIds(0, 2) });

  expect(await getRanking(hana)).toMatchObject({ rank: 1, rival: null });
});

it('names a hidden friend', async () => {
  const detour = await createHolder('detour', 5, { hidePublic: true });
  const hana = await createHolder('hana', 3);
  await createFriendship(hana, detour);

  expect(await getRanking(hana)).toMatchObject({
    rank: 2,
    rival: { displayName: 'detour' },
  });
});

it('anonymizes a rival across a block', async () => {
  const detour = await createHolder('detour', 5, { carModelId: 1 });
  const hana = await createHolder('hana', 3);
  await detour.callRoute('blockDriver', hana.asTarget);

  expect((await getRanking(hana))!.rival).toEqual({
    userId: expect.not.stringContaining(detour.userId),
    displayName: 'A hidden driver',
    car: null,
    isHidden: true,
    cellCount: 5,
  });
});

it('is null without a home city', async () => {
  expect(
    await getRanking(await createHolder('hana', 3, { cityId: null })),
  ).toBeNull();
});

it('is null without a cell', async () => {
  await createHolder('detour', 5);

  expect(await getRanking(await server.createDriver('hana'))).toBeNull();
});
