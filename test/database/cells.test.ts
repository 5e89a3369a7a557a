import { cellToParent, getPentagons, gridDisk, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../common/cells';
import {
  countCellsFirstHeldSince,
  countLocalCells,
  getLocalCell,
  listCellRollups,
  listCoveringCells,
  listLocalCells,
} from '../../src/database/cellQueries';
import { mergeRestoredCells } from '../../src/database/cellRepository';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';
import { storeTestDrive } from '../support/createTestDrive';

const HEXAGON_ID = latLngToCell(-34.9, -56.16, CELL_RESOLUTION);

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function restoreCells(cellIds: string[], timeMs = 1000): Promise<void> {
  return mergeRestoredCells(
    database,
    cellIds.map(cellId => ({
      cellId,
      firstHeldAtMs: timeMs,
      lastClaimedAtMs: timeMs,
    })),
  );
}

function listParentIds(cellIds: string[], resolution: number): string[] {
  return [
    ...new Set(cellIds.map(cellId => cellToParent(cellId, resolution))),
  ].sort();
}

describe.each([
  ['a hexagon', HEXAGON_ID],
  ['a pentagon', getPentagons(CELL_RESOLUTION)[0]!],
  ['the antimeridian', latLngToCell(-16.8, 180, CELL_RESOLUTION)],
])('cells around %s', (_, centerId) => {
  const cellIds = gridDisk(centerId, 14);
  const ancestorId = cellToParent(centerId, 6);
  const descendantIds = cellIds
    .filter(cellId => cellToParent(cellId, 6) === ancestorId)
    .sort();

  it('lists exactly the descendants of an ancestor', async () => {
    await restoreCells(cellIds);

    const cells = await listLocalCells(database, [ancestorId]);

    expect(cells.map(cell => cell.cellId)).toEqual(descendantIds);
  });

  it('counts each cell once in the rollups', async () => {
    await restoreCells(cellIds.slice(0, 100));
    await restoreCells(cellIds);

    expect(await listCellRollups(database, [ancestorId], 7)).toEqual(
      listParentIds(descendantIds, 7).map(cellId => ({
        cellId,
        cellCount: descendantIds.filter(id => cellToParent(id, 7) === cellId)
          .length,
      })),
    );
    expect(await countLocalCells(database)).toBe(cellIds.length);
  });
});

it('merges restored times into a driven cell without changing driveCount', async () => {
  const { endedAtMs } = await storeTestDrive(
    database,
    {},
    { cellIds: [HEXAGON_ID] },
  );

  await restoreCells([HEXAGON_ID], 1000);

  expect(await getLocalCell(database, HEXAGON_ID)).toMatchObject({
    firstHeldAtMs: 1000,
    lastClaimedAtMs: endedAtMs,
    driveCount: 1,
  });
});

it('counts cells by the time when they were first held', async () => {
  await restoreCells([HEXAGON_ID], 1000);
  await restoreCells(gridDisk(HEXAGON_ID, 1), 2000);

  expect(await countCellsFirstHeldSince(database, 2000)).toBe(6);
});

it.each([9, 7])(
  'covers all cells at resolution %i if that is the finest within maxCount',
  async resolution => {
    const cellIds = gridDisk(HEXAGON_ID, 10);
    const expectedIds = listParentIds(cellIds, resolution);
    await restoreCells(cellIds);

    const cells = await listCoveringCells(database, expectedIds.length);

    expect(cells.map(cell => cell.cellId).sort()).toEqual(expectedIds);
  },
);
