import { cellToParent, latLngToCell } from 'h3-js';
import { MAX_LISTED_LOST_CELLS } from '../../common/api';
import { VIEWPORT_PARENT_DEPTH } from '../../common/cells';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const TAKEN_IDS = getCellIds(0, 12).sort();

const server = setUpTestServer();
let hana: TestDriver;
let detour: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  detour = await server.createDriver('detour');
  await hana.uploadDrive({ cellIds: getCellIds(0, 30) });
  await detour.uploadDrive({ cellIds: TAKEN_IDS });
});

function listAncestorIds(resolution: number): string[] {
  return [...new Set(TAKEN_IDS.map(id => cellToParent(id, resolution)))];
}

async function getLostCells() {
  return (await hana.callRoute('getSeason')).lostCells;
}

async function getViewportLosses(viewer: TestDriver, parentResolution = 6) {
  const { lostCellIds } = await viewer.callRoute('getTerritory', {
    query: { parentIds: listAncestorIds(parentResolution).join() },
  });
  return lostCellIds;
}

async function expectLostCells(cellIds: string[]) {
  expect(await getLostCells()).toEqual({ cellCount: cellIds.length, cellIds });
  expect(await getViewportLosses(hana)).toEqual(cellIds);
}

it('lists the cells that another driver took', () =>
  expectLostCells(TAKEN_IDS));

it('keeps a cell lost when a third driver takes it', async () => {
  const coastline = await server.createDriver('coastline');
  await coastline.uploadDrive({ cellIds: TAKEN_IDS });

  await expectLostCells(TAKEN_IDS);
});

it('keeps a cell lost when it becomes unclaimed', async () => {
  await detour.callRoute('deleteAccount');

  await expectLostCells(TAKEN_IDS);
});

it('omits a cell that the driver took back', async () => {
  await hana.uploadDrive({ cellIds: TAKEN_IDS.slice(0, 1) });

  await expectLostCells(TAKEN_IDS.slice(1));
});

it('lists no cell in the next season', async () => {
  server.currentTime = '2026-11-01T00:00:00.000Z';
  await detour.uploadDrive({ cellIds: TAKEN_IDS });

  await expectLostCells([]);
});

it("does not reveal one driver's losses to another", async () => {
  expect(await getViewportLosses(detour)).toEqual([]);
});

it.each([0, 3, 5])(
  'lists the ancestors of lost cells under parents of resolution %d',
  async resolution => {
    expect(await getViewportLosses(hana, resolution)).toEqual(
      listAncestorIds(resolution + VIEWPORT_PARENT_DEPTH),
    );
  },
);

it.each([
  [MAX_LISTED_LOST_CELLS, true],
  [MAX_LISTED_LOST_CELLS + 1, false],
])('counts %d lost cells, and lists them: %s', async (cellCount, isListed) => {
  const cellIds = getCellIds(0, cellCount).sort();
  await hana.uploadDrive({ cellIds });
  await detour.uploadDrive({ cellIds });

  expect(await getLostCells()).toEqual({
    cellCount,
    cellIds: isListed ? cellIds : null,
  });
});

it('returns heldCellCount for a viewport that contains none of the cells', async () => {
  expect(
    await hana.callRoute('getTerritory', {
      query: { parentIds: latLngToCell(0, 0, 6) },
    }),
  ).toMatchObject({
    cells: [],
    heldCellCount: 18,
  });
});
