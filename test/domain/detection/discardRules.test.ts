import { findDiscardReason } from '../../../src/domain/detection/discardRules';

it.each([
  { distanceM: 499.9, durationS: 120, expected: 'distance_too_short' },
  { distanceM: 500, durationS: 119, expected: 'duration_too_short' },
  { distanceM: 500, durationS: 120, expected: null },
])(
  'returns $expected for $distanceM m in $durationS s',
  ({ expected, ...statistics }) => {
    expect(findDiscardReason(statistics)).toBe(expected);
  },
);
