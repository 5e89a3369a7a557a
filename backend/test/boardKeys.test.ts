import { getBoardKey } from '../src/repositories/boardKeys';

it.each([
  ['distance', 'today', 20261028_00_1_1],
  ['area', 'week', 20261101_10_2_2],
  ['longest_ride', 'month', 20261031_00_3_3],
  ['trophies', 'season', 20261031_00_4_4],
  ['distinct_cells', 'season', 20261031_00_4_5],
] as const)(
  'keeps the stored key format for metric %s and period %s',
  (metric, period, expectedKey) => {
    const selection = { period, day: '2026-10-28', seasonId: '2026-10' };
    expect(getBoardKey(metric, selection)).toBe(expectedKey);
  },
);
