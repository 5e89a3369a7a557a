import { initializeI18n } from '../../src/i18n';
import { formatDriveCells } from '../../src/shared/utils/cellFormatters';

beforeAll(() => initializeI18n('en'));

it.each([
  [16, 0, '16 cells'],
  [16, 5, '16 cells, 5 new'],
  [16, 16, '16 cells, all new'],
  [1, 1, '1 cell, new'],
])(
  'formats cellCount %d and newCellCount %d as "%s"',
  (cellCount, newCellCount, expected) => {
    expect(formatDriveCells({ cellCount, newCellCount })).toBe(expected);
  },
);
