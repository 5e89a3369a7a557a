import fc from 'fast-check';
import { computeSeasonChanges } from '../../../src/domain/season/seasonChanges';
import type { SeasonSnapshot } from '../../../src/shared/types/seasonSnapshot';

function createSnapshot(
  cellCount: number,
  lostCellIds: string[],
  overrides?: Partial<SeasonSnapshot>,
): SeasonSnapshot {
  return {
    seasonId: '2027-01',
    cellCount,
    cityId: '1',
    cityRank: 3,
    lostCellCount: lostCellIds.length,
    lostCellIds,
    ...overrides,
  };
}

const SEEN = createSnapshot(10, ['a', 'b']);

it('returns null for equal snapshots', () => {
  expect(computeSeasonChanges(SEEN, createSnapshot(10, ['a', 'b']))).toBeNull();
});

it('reports a loss although cellCount rose', () => {
  expect(
    computeSeasonChanges(SEEN, createSnapshot(14, ['a', 'b', 'c'])),
  ).toEqual({
    lostCellCount: 1,
    lostCellIds: ['c'],
    wonCellCount: 5,
    rankChange: null,
  });
});

it('reports a loss although a retaken cell keeps both counts equal', () => {
  expect(
    computeSeasonChanges(SEEN, createSnapshot(10, ['a', 'c'])),
  ).toMatchObject({
    lostCellCount: 1,
    wonCellCount: 1,
  });
});

it('compares the counts if lostCellIds is null', () => {
  const current = createSnapshot(4, [], {
    lostCellCount: 3002,
    lostCellIds: null,
  });

  expect(computeSeasonChanges(SEEN, current)).toMatchObject({
    lostCellCount: 3000,
    wonCellCount: 2994,
  });
});

it('reports a change of cityRank alone', () => {
  expect(
    computeSeasonChanges(SEEN, { ...SEEN, cityRank: 4 })?.rankChange,
  ).toEqual({ previousRank: 3, rank: 4 });
});

it('does not compare the ranks of different cities', () => {
  expect(
    computeSeasonChanges(SEEN, { ...SEEN, cityId: '2', cityRank: 9 }),
  ).toBeNull();
});

it('does not report the reset of a new season as a loss', () => {
  const current = createSnapshot(4, [], { seasonId: '2027-02', cityRank: 9 });

  expect(computeSeasonChanges(SEEN, current)).toMatchObject({
    lostCellCount: 0,
    wonCellCount: 4,
    rankChange: null,
  });
});

it('counts exactly the cells that changed sides', () => {
  const cellStates = fc.array(
    fc.record({ wasHeld: fc.boolean(), isHeld: fc.boolean() }),
  );
  fc.assert(
    fc.property(cellStates, cells => {
      const takeSnapshot = (key: 'wasHeld' | 'isHeld') =>
        createSnapshot(
          cells.filter(cell => cell[key]).length,
          cells.flatMap((cell, index) => (cell[key] ? [] : String(index))),
        );

      const changes = computeSeasonChanges(
        takeSnapshot('wasHeld'),
        takeSnapshot('isHeld'),
      );

      expect([changes?.lostCellCount ?? 0, changes?.wonCellCount ?? 0]).toEqual(
        [
          cells.filter(cell => cell.wasHeld && !cell.isHeld).length,
          cells.filter(cell => !cell.wasHeld && cell.isHeld).length,
        ],
      );
    }),
    { seed: 1 },
  );
});
