import fc from 'fast-check';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import {
  createLeg,
  driveStraight,
  standStill,
  type Leg,
} from '../../../../dev/simulation/legs';
import { createRandom } from '../../../../dev/simulation/random';
import { isProbablyNotCar } from '../../../../src/domain/statistics/transport/isProbablyNotCar';
import { createStopToStopLegs } from '../../../support/transportLegs';

const CROSSING = { distanceM: 12_000, speedKmh: 32, accelerationMps2: 0.05 };

function classifyLegs(legs: readonly Leg[]): boolean {
  const random = createRandom(1);
  const trackPoints = buildDrive(legs).trackPoints.map(point => ({
    ...point,
    speedMps: Math.abs(point.speedMps + random.sampleNormal(0.3)),
  }));
  return isProbablyNotCar(trackPoints, []);
}

describe('isProbablyNotCar for ferries', () => {
  it('is true for a steady crossing with slow changes of speed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 17, max: 70 }),
        fc.constantFrom(0.05, 0.1, 0.15),
        (speedKmh, accelerationMps2) => {
          expect(
            classifyLegs(
              createStopToStopLegs({ ...CROSSING, speedKmh, accelerationMps2 }),
            ),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it('is true if the recording missed the departure', () => {
    expect(classifyLegs(createStopToStopLegs(CROSSING).slice(1))).toBe(true);
  });

  it('is true if the car drives off before the crossing has ended as a drive', () => {
    expect(
      classifyLegs([
        ...createStopToStopLegs(CROSSING),
        ...createStopToStopLegs({ distanceM: 3000, speedKmh: 90 }),
      ]),
    ).toBe(true);
  });

  it('is false for a car at a steady speed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 17, max: 80 }),
        fc.constantFrom(0.5, 1, 2),
        (speedKmh, accelerationMps2) => {
          expect(
            classifyLegs(
              createStopToStopLegs({ ...CROSSING, speedKmh, accelerationMps2 }),
            ),
          ).toBe(false);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it.each([16, 30, 50])(
    'is false for a constant %i km/h and an instant stop',
    speedKmh => {
      expect(
        classifyLegs([
          driveStraight({ distanceM: 5000, speedKmh }),
          standStill({ durationS: 240 }),
        ]),
      ).toBe(false);
    },
  );

  it('is false for slow waves of congestion', () => {
    const waveLegs = [createLeg(40, 1, 8), createLeg(40, 8, 1)];
    expect(classifyLegs(Array<Leg[]>(20).fill(waveLegs).flat())).toBe(false);
  });

  it('is false for a manual drive', () => {
    const { trackPoints } = buildDrive(createStopToStopLegs(CROSSING));
    expect(isProbablyNotCar(trackPoints, [], 'manual')).toBe(false);
  });
});
