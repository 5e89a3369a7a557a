import fc from 'fast-check';
import { offsetCoordinate } from '../../../../common/geo';
import { buildDrive } from '../../../../dev/simulation/buildDrive';
import {
  createLeg,
  driveCurve,
  type Leg,
  omitFixes,
  standStill,
} from '../../../../dev/simulation/legs';
import { isProbablyNotCar } from '../../../../src/domain/statistics/transport/isProbablyNotCar';
import { createStopToStopLegs } from '../../../support/transportLegs';

const SPEED_MPS = 25;
const CRUISE = createLeg(60, SPEED_MPS);

function createStationLegs({
  stopCount = 3,
  dwellS = 40,
  accelerationMps2 = 0.8,
} = {}): Leg[] {
  const stationLegs = [
    createLeg(SPEED_MPS / accelerationMps2, SPEED_MPS, 0),
    standStill({ durationS: dwellS }),
    createLeg(SPEED_MPS / accelerationMps2, 0, SPEED_MPS),
    CRUISE,
  ];
  return [CRUISE, ...Array<Leg[]>(stopCount).fill(stationLegs).flat()];
}

function classifyLegs(legs: readonly Leg[]): boolean {
  return isProbablyNotCar(buildDrive(legs).trackPoints, []);
}

describe('isProbablyNotCar for rail', () => {
  it.each([
    { options: { stopCount: 3 }, expected: true },
    { options: { stopCount: 2 }, expected: false },
    { options: { stopCount: 0 }, expected: false },
    { options: { dwellS: 8 }, expected: false },
    { options: { accelerationMps2: 1.3 }, expected: true },
    { options: { accelerationMps2: 1.5 }, expected: false },
  ])(
    'is $expected for a straight line with $options',
    ({ options, expected }) => {
      expect(classifyLegs(createStationLegs(options))).toBe(expected);
    },
  );

  it('is false for stops in congestion on a straight road', () => {
    const queueLegs = [
      createLeg(10, 3),
      standStill({ durationS: 40 }),
      createLeg(10, 3),
    ];
    expect(
      classifyLegs([CRUISE, ...Array<Leg[]>(6).fill(queueLegs).flat(), CRUISE]),
    ).toBe(false);
  });

  it('is false after one street corner', () => {
    expect(
      classifyLegs([
        ...createStationLegs(),
        driveCurve({ angleDeg: 90 }),
        CRUISE,
      ]),
    ).toBe(false);
  });

  it('is true despite a wide curve', () => {
    const curve = driveCurve({ angleDeg: 120, speedKmh: 50, durationS: 30 });
    expect(classifyLegs([...createStationLegs(), curve, CRUISE])).toBe(true);
  });

  it('is true despite a position jump that the heading does not confirm', () => {
    const trackPoints = buildDrive(createStationLegs()).trackPoints.map(
      (point, index) =>
        index < 30 ? { ...point, ...offsetCoordinate(point, 0, 150) } : point,
    );
    expect(isProbablyNotCar(trackPoints, [])).toBe(true);
  });

  it('is true despite a corner among fixes less accurate than 40 m', () => {
    const trackPoints = buildDrive([
      ...createStationLegs(),
      driveCurve({ angleDeg: 90 }),
      CRUISE,
    ]).trackPoints.map(point => ({ ...point, accuracyM: 50 }));
    expect(isProbablyNotCar(trackPoints, [])).toBe(true);
  });

  it.each([
    { accelerationMps2: 1.7, expected: true },
    { accelerationMps2: 1.9, expected: false },
  ])(
    'is $expected after braking and accelerating at $accelerationMps2 m/s²',
    ({ accelerationMps2, expected }) => {
      const lowSpeedMps = SPEED_MPS - 6 * accelerationMps2;
      expect(
        classifyLegs([
          ...createStationLegs(),
          createLeg(6, SPEED_MPS, lowSpeedMps),
          createLeg(6, lowSpeedMps, SPEED_MPS),
        ]),
      ).toBe(expected);
    },
  );

  it('is false for an empty track', () => {
    expect(classifyLegs([])).toBe(false);
  });
});

describe('isProbablyNotCar for closely spaced stops', () => {
  function classifyStops(
    distancesM: number[],
    speedKmh: number,
    accelerationMps2 = 1,
  ): boolean {
    const legs = distancesM.flatMap(distanceM =>
      createStopToStopLegs({ distanceM, speedKmh, accelerationMps2 }),
    );
    // A drive ends when the car stops, without the last wait.
    return classifyLegs(legs.slice(0, -1));
  }

  it('is false for gentle stops at traffic lights under 300 m apart', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 60, max: 295 }), {
          minLength: 2,
          maxLength: 12,
        }),
        fc.integer({ min: 30, max: 80 }),
        fc.constantFrom(0.6, 1, 1.3),
        (spacingsM, speedKmh, accelerationMps2) => {
          expect(
            classifyStops(
              [2000, ...spacingsM, 2000],
              speedKmh,
              accelerationMps2,
            ),
          ).toBe(false);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    { vehicle: 'car', speedKmh: 45, expected: false },
    { vehicle: 'tram', speedKmh: 40, expected: true },
  ])(
    'is $expected for a $vehicle at $speedKmh km/h with one long spacing among short ones',
    ({ speedKmh, expected }) => {
      expect(classifyStops([500, 200, 700, 200, 500], speedKmh)).toBe(expected);
    },
  );
});

describe('isProbablyNotCar for gaps', () => {
  it.each([
    {
      name: 'two gaps with time for stations',
      meanSpeedsMps: [12, 12],
      expected: true,
    },
    {
      name: 'two such gaps on under 15% of the route',
      meanSpeedsMps: [12, 12],
      cruiseS: 1800,
      expected: false,
    },
    { name: 'one congested road tunnel', meanSpeedsMps: [8], expected: false },
    {
      name: 'road tunnels at a constant speed',
      meanSpeedsMps: [23, 23, 23],
      expected: false,
    },
    {
      name: 'a road tunnel of 24 km with a lower speed limit',
      meanSpeedsMps: [16],
      gapS: 1500,
      expected: false,
    },
    {
      name: 'a gap of 24 km with poor reception outside it',
      meanSpeedsMps: [16],
      gapS: 1500,
      accuracyM: 30,
      expected: true,
    },
  ])(
    'is $expected for $name',
    ({ meanSpeedsMps, gapS = 300, cruiseS = 60, accuracyM = 5, expected }) => {
      const tunnelLegs = meanSpeedsMps.flatMap(speedMps => [
        omitFixes(createLeg(gapS, speedMps)),
        CRUISE,
      ]);
      const trackPoints = buildDrive([
        createLeg(cruiseS, SPEED_MPS),
        ...tunnelLegs,
      ]).trackPoints.map(point => ({
        ...point,
        speedMps: SPEED_MPS,
        accuracyM,
      }));
      expect(isProbablyNotCar(trackPoints, [])).toBe(expected);
    },
  );
});
