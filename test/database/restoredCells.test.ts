import fc from 'fast-check';
import { getPentagons, gridDisk } from 'h3-js';
import { CELL_RESOLUTION } from '../../common/cells';
import {
  removeRestoredCells,
  replaceRestoredCells,
} from '../../src/database/cellRepository';
import type { Database } from '../../src/database/createDatabase';
import { cellRollups, localCells } from '../../src/database/schema';
import { createCellIds } from '../support/apiTestDrivers';
import { createTestDatabase } from '../support/createTestDatabase';
import { storeCells, storeRestoredCells } from '../support/testCells';

async function readCellTables(database: Database) {
  return {
    cells: await database.select().from(localCells),
    rollups: await database.select().from(cellRollups),
  };
}

describe('removeRestoredCells', () => {
  it('leaves the tables of a phone that restored nothing', async () => {
    const claimArbitrary = fc.record({
      isRestored: fc.boolean(),
      cellIds: fc.subarray([
        ...createCellIds(30),
        ...gridDisk(getPentagons(CELL_RESOLUTION)[0]!, 1),
      ]),
      timeMs: fc.nat(10),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(claimArbitrary), async claims => {
        const database = await createTestDatabase();
        const expectedDatabase = await createTestDatabase();
        for (const { isRestored, cellIds, timeMs } of claims) {
          if (isRestored) {
            await storeRestoredCells(database, cellIds, timeMs);
          } else {
            await storeCells(database, cellIds, timeMs);
            await storeCells(expectedDatabase, cellIds, timeMs);
          }
        }

        await removeRestoredCells(database);

        expect(await readCellTables(database)).toEqual(
          await readCellTables(expectedDatabase),
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('removes more cells than one batch holds', async () => {
    const database = await createTestDatabase();
    await storeRestoredCells(database, createCellIds(4001));

    await removeRestoredCells(database);

    expect(await readCellTables(database)).toEqual({ cells: [], rollups: [] });
  });
});

it('replaces only the restored cells above afterCellId and up to lastCellId', async () => {
  const database = await createTestDatabase();
  const cellIds = createCellIds(4).sort();
  await storeRestoredCells(database, cellIds);

  await replaceRestoredCells(database, [], {
    afterCellId: cellIds[0]!,
    lastCellId: cellIds[2]!,
  });

  expect((await readCellTables(database)).cells).toMatchObject([
    { cellId: cellIds[0] },
    { cellId: cellIds[3] },
  ]);
});
