import { toggleIndex } from '../../../src/features/trips/utils/indexRange';

it.each([
  [9, 2, 9],
  [0, 0, 6],
  [2, 3, 6],
  [6, 2, 5],
  [3, 4, 6],
  [5, 2, 4],
])(
  'toggling %i changes the range from 2 to 6 into %i to %i',
  (index, firstIndex, lastIndex) => {
    expect(toggleIndex({ firstIndex: 2, lastIndex: 6 }, index)).toEqual({
      firstIndex,
      lastIndex,
    });
  },
);

it('empties a range of one index', () => {
  expect(toggleIndex({ firstIndex: 2, lastIndex: 2 }, 2)).toBeNull();
});

it('starts a range at the index', () => {
  expect(toggleIndex(null, 4)).toEqual({ firstIndex: 4, lastIndex: 4 });
});
