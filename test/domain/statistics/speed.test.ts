import { offsetCoordinate } from '../../../common/geo';
import { convertKmhToMps } from '../../../common/units';
import {
  changeSpeed,
  createLeg,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { analyzeLegs } from './analyzeLegs';

const CRUISE = driveStraight({ distanceM: 1000, speedKmh: 50 });

function holdSpeed(speedKmh: number, durationS: number) {
  return createLeg(durationS, convertKmhToMps(speedKmh));
}

describe('stops', () => {
  /** The stop spans the fixes at indexes 72 to 132. */
  const STOP_LEGS = [CRUISE, standStill({ durationS: 60 }), CRUISE];

  it.each([
    { speedKmh: 0, durationS: 5, expected: 1 },
    { speedKmh: 0, durationS: 4.9, expected: 0 },
    { speedKmh: 1.9, durationS: 20, expected: 1 },
    { speedKmh: 2, durationS: 20, expected: 0 },
  ])(
    'counts $expected at $speedKmh km/h for $durationS s',
    ({ speedKmh, durationS, expected }) => {
      expect(
        analyzeLegs([CRUISE, holdSpeed(speedKmh, durationS), CRUISE]).stops,
      ).toBe(expected);
    },
  );

  it('sums only the stops into stoppedS', () => {
    const legs = [30, 3, 12].flatMap(durationS => [
      standStill({ durationS }),
      CRUISE,
    ]);
    expect(analyzeLegs([CRUISE, ...legs])).toMatchObject({
      stops: 2,
      stoppedS: 42,
    });
  });

  it.each([
    { speedKmh: 4.9, expected: 1 },
    { speedKmh: 5, expected: 2 },
  ])(
    'counts $expected when one fix in a stop reports $speedKmh km/h',
    ({ speedKmh, expected }) => {
      const { stops } = analyzeLegs(STOP_LEGS, {
        overridePoint: (_, index) =>
          index === 100 ? { speedMps: convertKmhToMps(speedKmh) } : {},
      });
      expect(stops).toBe(expected);
    },
  );

  it('adds no stop or distance for a position jump of 80 m in a stop', () => {
    const result = analyzeLegs(STOP_LEGS, {
      overridePoint: (point, index) =>
        index === 100 ? offsetCoordinate(point, 0, 80) : {},
    });
    expect(result).toMatchObject({
      stops: 1,
      distanceM: expect.closeTo(2000, 0),
    });
  });

  it('counts a stop during which the phone delivered no fixes', () => {
    const result = analyzeLegs(
      [CRUISE, omitFixes(standStill({ durationS: 40 })), CRUISE],
      {
        overridePoint: point => ({ speedMps: Math.max(1, point.speedMps) }),
      },
    );
    expect(result).toMatchObject({ stops: 1, stoppedS: 40 });
  });
});

describe('average speed', () => {
  it('divides distance by moving time', () => {
    const result = analyzeLegs([
      CRUISE,
      standStill({ durationS: 100 }),
      CRUISE,
    ]);
    expect(result).toMatchObject({ durationS: 244, movingS: 144 });
    expect(result.avgSpeedMps).toBeCloseTo(convertKmhToMps(50), 2);
  });

  it('is null without moving time', () => {
    expect(
      analyzeLegs([standStill({ durationS: 100 })]).avgSpeedMps,
    ).toBeNull();
  });
});

describe('top speed', () => {
  it.each([
    { source: 'reported', durationS: 3, expectedKmh: 120, fields: {} },
    { source: 'reported', durationS: 2, expectedKmh: 50, fields: {} },
    {
      source: 'derived',
      durationS: 10,
      expectedKmh: 120,
      fields: { isSpeedDerived: true },
    },
    {
      source: 'derived',
      durationS: 9,
      expectedKmh: 50,
      fields: { isSpeedDerived: true },
    },
    {
      source: 'reported with accuracyM 20',
      durationS: 9,
      expectedKmh: 120,
      fields: { accuracyM: 20 },
    },
    {
      source: 'reported with accuracyM 21',
      durationS: 9,
      expectedKmh: 50,
      fields: { accuracyM: 21 },
    },
  ])(
    'is $expectedKmh km/h when 120 km/h is $source for $durationS s',
    ({ durationS, expectedKmh, fields }) => {
      const { topSpeedMps } = analyzeLegs([CRUISE], {
        overridePoint: (_, index) =>
          index >= 20 && index <= 20 + durationS
            ? { ...fields, speedMps: convertKmhToMps(120) }
            : {},
      });
      expect(topSpeedMps).toBe(convertKmhToMps(expectedKmh));
    },
  );

  it('ignores a position jump', () => {
    const { topSpeedMps } = analyzeLegs([CRUISE], {
      overridePoint: (point, index) =>
        index === 20 ? { latitude: point.latitude + 0.001 } : {},
    });
    expect(topSpeedMps).toBe(convertKmhToMps(50));
  });
});

describe('brakes without motion samples', () => {
  it.each([
    { toKmh: 41.9, durationS: 2, expected: 1 },
    { toKmh: 42.1, durationS: 2, expected: 0 },
    { toKmh: 39, durationS: 3, expected: 0 },
    { toKmh: 5, durationS: 8, expected: 1 },
  ])(
    'counts $expected from 50 to $toKmh km/h in $durationS s',
    ({ toKmh, durationS, expected }) => {
      const legs = [
        CRUISE,
        changeSpeed({ fromKmh: 50, toKmh, durationS }),
        holdSpeed(toKmh, 10),
      ];
      expect(analyzeLegs(legs).brakes).toBe(expected);
    },
  );

  it('counts two speed drops that constant speed separates', () => {
    expect(
      analyzeLegs([CRUISE, holdSpeed(35, 6), holdSpeed(20, 6)]).brakes,
    ).toBe(2);
  });

  it('ignores a drop to a derived speed', () => {
    const { brakes } = analyzeLegs([CRUISE], {
      overridePoint: (_, index) =>
        index === 20 ? { speedMps: 5, isSpeedDerived: true } : {},
    });
    expect(brakes).toBe(0);
  });

  it('is null when no speed is reported', () => {
    expect(
      analyzeLegs([CRUISE], { overridePoint: () => ({ isSpeedDerived: true }) })
        .brakes,
    ).toBeNull();
  });

  it('is null when fixes are more than 2 s apart', () => {
    expect(
      analyzeLegs(Array(20).fill(omitFixes(holdSpeed(50, 3)))).brakes,
    ).toBeNull();
  });
});
