import fc from 'fast-check';
import type { HeadToHeadStatistics } from '../../../common/api';
import {
  compareStatistics,
  computeScore,
} from '../../../src/features/friends/utils/compareStatistics';
import { initializeI18n } from '../../../src/i18n';
import { createQuantityFormatters } from '../../../src/shared/utils/quantityFormatters';

beforeAll(() => initializeI18n('en-IE'));

const ZERO_STATISTICS: HeadToHeadStatistics = {
  distanceM: 0,
  driveCount: 0,
  activeDayCount: 0,
  areaM2: 0,
  claimedCellCount: 0,
  longestRideM: 0,
  trophyCount: 0,
};

function scoreStatistics(
  own: Partial<HeadToHeadStatistics>,
  rival: Partial<HeadToHeadStatistics>,
  units: 'km' | 'mi' = 'km',
) {
  return computeScore(
    compareStatistics(
      { ...ZERO_STATISTICS, ...own },
      { ...ZERO_STATISTICS, ...rival },
      createQuantityFormatters('en-IE', units),
    ),
  );
}

/** Different values are displayed differently in every dimension. */
const valueArbitrary = fc.nat(3).map(value => value * 1_000_000);
const statisticsArbitrary = fc.record<HeadToHeadStatistics>({
  distanceM: valueArbitrary,
  driveCount: valueArbitrary,
  activeDayCount: valueArbitrary,
  areaM2: valueArbitrary,
  claimedCellCount: valueArbitrary,
  longestRideM: valueArbitrary,
  trophyCount: valueArbitrary,
});

it('computes mirrored scores for the two friends', () => {
  fc.assert(
    fc.property(statisticsArbitrary, statisticsArbitrary, (first, second) => {
      const { own, rival } = scoreStatistics(first, second);

      expect(scoreStatistics(second, first)).toEqual({
        own: rival,
        rival: own,
      });
    }),
    { seed: 9 },
  );
});

it('awards one point for each statistic that is not tied', () => {
  fc.assert(
    fc.property(statisticsArbitrary, statisticsArbitrary, (first, second) => {
      const secondValues = Object.values(second);
      const untiedValues = Object.values(first).filter(
        (value, index) => value !== secondValues[index],
      );
      const { own, rival } = scoreStatistics(first, second);

      expect(own + rival).toBe(untiedValues.length);
    }),
    { seed: 9 },
  );
});

it.each([
  { ownM: 120_400, rivalM: 119_600, units: 'km', expectedPoints: 0 },
  { ownM: 120_600, rivalM: 120_400, units: 'km', expectedPoints: 1 },
  { ownM: 201_600, rivalM: 201_000, units: 'mi', expectedPoints: 0 },
] as const)(
  'awards $expectedPoints points for $ownM m against $rivalM m, displayed in $units',
  ({ ownM, rivalM, units, expectedPoints }) => {
    expect(
      scoreStatistics({ distanceM: ownM }, { distanceM: rivalM }, units),
    ).toEqual({ own: expectedPoints, rival: 0 });
  },
);
