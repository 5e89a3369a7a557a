import { offsetCoordinate } from '../../../common/geo';
import { convertKmhToMps, MINUTE_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import {
  createLeg,
  driveCurve,
  type Leg,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { isProbablyNotCar } from '../../../src/domain/statistics/transport/isProbablyNotCar';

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

  it.each([
    {
      name: 'two gaps with time for stations',
      meanSpeedsMps: [12, 12],
      expected: true,
    },
    { name: 'one congested road tunnel', meanSpeedsMps: [8], expected: false },
    {
      name: 'road tunnels at a constant speed',
      meanSpeedsMps: [23, 23, 23],
      expected: false,
    },
  ])('is $expected for $name', ({ meanSpeedsMps, expected }) => {
    const tunnelLegs = meanSpeedsMps.flatMap(speedMps => [
      omitFixes(createLeg(300, speedMps)),
      CRUISE,
    ]);
    const trackPoints = buildDrive([CRUISE, ...tunnelLegs]).trackPoints.map(
      point => ({ ...point, speedMps: SPEED_MPS }),
    );
    expect(isProbablyNotCar(trackPoints, [])).toBe(expected);
  });

  it.each([
    { distanceM: 9900, expected: false },
    { distanceM: 10_100, expected: true },
  ])(
    'is $expected for one gap of $distanceM m that ends at a standstill',
    ({ distanceM, expected }) => {
      const tunnel = omitFixes(
        createLeg((2 * distanceM) / SPEED_MPS, SPEED_MPS, 0),
      );
      expect(classifyLegs([CRUISE, tunnel])).toBe(expected);
    },
  );

  it('is false for an empty track', () => {
    expect(classifyLegs([])).toBe(false);
  });
});

describe('isProbablyNotCar for bicycles', () => {
  it.each([
    { speedKmh: 20, cyclingMinutes: 0, expected: false },
    { speedKmh: 20, cyclingMinutes: 3, expected: false },
    { speedKmh: 35, cyclingMinutes: 5, expected: true },
    { speedKmh: 37, cyclingMinutes: 16, expected: false },
    { speedKmh: 69, cyclingMinutes: 18, expected: true },
    { speedKmh: 71, cyclingMinutes: 18, expected: false },
  ])(
    'is $expected at $speedKmh km/h with $cyclingMinutes of 20 minutes labelled cycling',
    ({ speedKmh, cyclingMinutes, expected }) => {
      const { trackPoints, endMs } = buildDrive(
        [createLeg(1200, convertKmhToMps(speedKmh))],
        { startMs: 0 },
      );
      const result = isProbablyNotCar(trackPoints, [
        {
          type: 'activity',
          timestampMs: 0,
          activity: 'in_vehicle',
          confidence: 'high',
        },
        {
          type: 'activity',
          timestampMs: endMs - cyclingMinutes * MINUTE_MS,
          activity: 'cycling',
          confidence: 'high',
        },
      ]);
      expect(result).toBe(expected);
    },
  );
});
