import fc from 'fast-check';
import { METERS_PER_FOOT } from '../../../common/units';
import { computeElevationAxes } from '../../../src/features/drives/utils/elevationAxes';
import type { Units } from '../../../src/shared/types/settings';

function computeAxes(
  altitudesM: number[],
  totalDistanceM: number,
  units: Units = 'km',
) {
  const profile = altitudesM.map((altitudeM, index) => ({
    latitude: 0,
    longitude: 0,
    distanceM: 100 * index,
    altitudeM,
  }));
  return computeElevationAxes(profile, totalDistanceM, units);
}

it('uses round metres and kilometres', () => {
  const { altitudeTicksM, distanceTicks } = computeAxes([12, 54], 21_400);
  expect(altitudeTicksM).toEqual([0, 20, 40, 60]);
  expect(distanceTicks.map(tick => tick.value)).toEqual([0, 5, 10, 15]);
});

it('uses round feet and miles', () => {
  const { altitudeTicksM, distanceTicks } = computeAxes([35, 85], 21_400, 'mi');
  expect(
    altitudeTicksM.map(tickM => Math.round(tickM / METERS_PER_FOOT)),
  ).toEqual([100, 200, 300]);
  expect(distanceTicks.map(tick => tick.value)).toEqual([0, 5]);
});

it('spans at least 30 m of altitude for a flat drive', () => {
  expect(computeAxes([21, 22], 5000).altitudeTicksM).toEqual([20, 40, 60]);
});

it('covers any profile, including one below sea level, with at most 6 ticks per axis', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -430, max: 5800 }), {
        minLength: 2,
        maxLength: 5,
      }),
      fc.integer({ min: 500, max: 3_000_000 }),
      fc.constantFrom<Units>('km', 'mi'),
      (altitudesM, totalDistanceM, units) => {
        const { domain, altitudeTicksM, distanceTicks } = computeAxes(
          altitudesM,
          totalDistanceM,
          units,
        );
        expect(domain.minAltitudeM).toBeLessThanOrEqual(
          Math.min(...altitudesM),
        );
        expect(domain.maxAltitudeM).toBeGreaterThanOrEqual(
          Math.max(...altitudesM),
        );
        expect(
          Math.max(altitudeTicksM.length, distanceTicks.length),
        ).toBeLessThanOrEqual(6);
      },
    ),
    { seed: 1 },
  );
});
