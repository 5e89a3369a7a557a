import fc from 'fast-check';
import { mergePageRows } from '../../src/shared/game/mergePageRows';

const rowArbitrary = fc.record({
  key: fc.constantFrom(...'abcdefgh'),
  rank: fc.nat(),
});

it('keeps the first row of each key, in page order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ rows: fc.array(rowArbitrary) })),
      pages => {
        const allRows = pages.flatMap(page => page.rows);
        const expectedRows = allRows.filter(
          (row, index) =>
            allRows.findIndex(({ key }) => key === row.key) === index,
        );

        expect(mergePageRows(pages, row => row.key)).toEqual(expectedRows);
      },
    ),
    { seed: 9 },
  );
});
