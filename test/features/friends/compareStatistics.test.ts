import fc from 'fast-check';
import type { HeadToHeadStatistics } from '../../../common/api';
import { computeScore } from '../../../src/features/friends/utils/compareStatistics';

const valueArbitrary = fc.nat(3);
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
      const { own, rival } = computeScore(first, second);

      expect(computeScore(second, first)).toEqual({ own: rival, rival: own });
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
      const { own, rival } = computeScore(first, second);

      expect(own + rival).toBe(untiedValues.length);
    }),
    { seed: 9 },
  );
});
