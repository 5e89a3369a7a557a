import fc from 'fast-check';
import { convertKmhToMps } from '../../../../common/units';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import {
  driveStraight,
  omitFixes,
  type Leg,
} from '../../../../dev/simulation/legs';
import { isProbablyNotCar } from '../../../../src/domain/statistics/transport/isProbablyNotCar';
import {
  createLandingLegs,
  createStopToStopLegs,
  createTakeoffLegs,
} from '../../../support/transportLegs';

const TOWN_LEGS = createStopToStopLegs({ distanceM: 2000, speedKmh: 50 });

/** A flight is the only evidence that applies to a manual drive. */
function classifyLegs(legs: readonly Leg[]): boolean {
  return isProbablyNotCar(buildDrive(legs).trackPoints, [], 'manual');
}

/** A negative `heightM` descends. */
function createClimbLeg(
  speedKmh: number,
  rateMps: number,
  heightM: number,
): Leg {
  const distanceM = (Math.abs(heightM) / rateMps) * convertKmhToMps(speedKmh);
  return driveStraight({
    distanceM,
    speedKmh,
    gradePct: (100 * heightM) / distanceM,
  });
}

describe('isProbablyNotCar for aircraft', () => {
  it.each([
    { speedKmh: 200, expected: false },
    { speedKmh: 265, expected: false },
    { speedKmh: 275, expected: true },
  ])(
    'is $expected for a level track at $speedKmh km/h',
    ({ speedKmh, expected }) => {
      expect(
        classifyLegs(createStopToStopLegs({ distanceM: 30_000, speedKmh })),
      ).toBe(expected);
    },
  );

  it('is true for a track that ends on the runway at 200 km/h', () => {
    expect(classifyLegs(createTakeoffLegs(200))).toBe(true);
  });

  it('is true for a track that starts on the runway at 200 km/h', () => {
    expect(classifyLegs(createLandingLegs(200))).toBe(true);
  });

  it('is false for a track that ends at 200 km/h after ordinary roads', () => {
    expect(classifyLegs([...TOWN_LEGS, ...createTakeoffLegs(200)])).toBe(false);
  });

  it('is true for a light aircraft that is no faster than a car', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 145, max: 260 }),
        fc.constantFrom(2, 3, 4),
        fc.integer({ min: 400, max: 2000 }),
        (speedKmh, rateMps, heightM) => {
          expect(
            classifyLegs([
              ...createTakeoffLegs(speedKmh),
              createClimbLeg(speedKmh, rateMps, heightM),
              createClimbLeg(speedKmh, rateMps, -heightM),
              ...createLandingLegs(speedKmh),
            ]),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it.each([
    { rateMps: 2.9, heightM: 1000, expected: false },
    { rateMps: 3.1, heightM: 450, expected: false },
    { rateMps: 3.1, heightM: 600, expected: true },
    { rateMps: 3.1, heightM: -600, expected: true },
  ])(
    'is $expected for $heightM m at $rateMps m/s after ordinary roads',
    ({ rateMps, heightM, expected }) => {
      expect(
        classifyLegs([...TOWN_LEGS, createClimbLeg(150, rateMps, heightM)]),
      ).toBe(expected);
    },
  );

  it('is false for a car on a mountain pass', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 130 }),
        fc.integer({ min: 3, max: 8 }),
        (speedKmh, gradePct) => {
          expect(
            classifyLegs([
              driveStraight({ distanceM: 1000, speedKmh: 30 }),
              driveStraight({ distanceM: 12_000, speedKmh, gradePct }),
              driveStraight({
                distanceM: 12_000,
                speedKmh,
                gradePct: -gradePct,
              }),
            ]),
          ).toBe(false);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it('is false for a step of 1,000 m in the altitudes', () => {
    const trackPoints = buildDrive([
      driveStraight({ distanceM: 10_000, speedKmh: 150 }),
    ]).trackPoints.map((point, index) => ({
      ...point,
      altitudeM: index < 100 ? 30 : 1030,
    }));
    expect(isProbablyNotCar(trackPoints, [])).toBe(false);
  });

  it.each([
    { roadSpeedKmh: 50, gapSpeedKmh: 130, expected: false },
    { roadSpeedKmh: 200, gapSpeedKmh: 200, expected: false },
    { roadSpeedKmh: 120, gapSpeedKmh: 200, expected: true },
  ])(
    'is $expected for a gap of 300 km at $gapSpeedKmh km/h between roads at $roadSpeedKmh km/h',
    ({ roadSpeedKmh, gapSpeedKmh, expected }) => {
      const road = driveStraight({ distanceM: 5000, speedKmh: roadSpeedKmh });
      const gap = omitFixes(
        driveStraight({ distanceM: 300_000, speedKmh: gapSpeedKmh }),
      );
      expect(classifyLegs([road, gap, road])).toBe(expected);
    },
  );
});
