import { cellToChildren, cellToParent, getPentagons } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { groupCellsByParent } from '../../../src/domain/geometry/routeCells';

const CELL_IDS = [
  ...computeRouteCells([
    { latitude: -34.9, longitude: -56.2 },
    { latitude: -30, longitude: -51.2 },
  ]),
  ...cellToChildren(getPentagons(6)[0]!, CELL_RESOLUTION),
];

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'lists each cell under its parent of resolution %d',
  resolution => {
    const expectedGroups = new Map<string, string[]>();
    for (const cellId of CELL_IDS) {
      const parentId = cellToParent(cellId, resolution);
      expectedGroups.set(parentId, [
        ...(expectedGroups.get(parentId) ?? []),
        cellId,
      ]);
    }

    expect([...groupCellsByParent(CELL_IDS, resolution)]).toEqual([
      ...expectedGroups,
    ]);
  },
);
