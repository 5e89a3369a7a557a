import fc from 'fast-check';
import { computeDistanceM, offsetCoordinate } from '../../../common/geo';
import {
  changeSpeed,
  driveCurve,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { analyzeDrive } from '../../../src/domain/statistics/analyzeDrive';
import { applyMedianFilter } from '../../../src/domain/statistics/applyMedianFilter';
import type { TrackPoint } from '../../../src/shared/types/drive';
import { analyzeLegs } from './analyzeLegs';

const ORIGIN = { latitude: 0.5, longitude: 179.995 };
const KILOMETER = driveStraight({ distanceM: 1000, speedKmh: 36 });

describe('distance', () => {
  it('is the length of the path, across the antimeridian too', () => {
    expect(analyzeLegs([KILOMETER], { origin: ORIGIN }).distanceM).toBeCloseTo(
      1000,
      0,
    );
  });

  it('excludes drift while stationary', () => {
    const { distanceM } = analyzeLegs(
      [KILOMETER, standStill({ durationS: 100 }), KILOMETER],
      {
        overridePoint: (point, index) =>
          index > 100 && index < 200
            ? offsetCoordinate(point, 20 * Math.sin(index), 0)
            : {},
      },
    );
    expect(distanceM).toBeCloseTo(2000, 0);
  });

  it('grows by less than 1% with position jitter at a low speed', () => {
    const { distanceM } = analyzeLegs(
      [driveStraight({ distanceM: 1000, speedKmh: 10 })],
      {
        overridePoint: (point, index) =>
          offsetCoordinate(point, 0, Math.sin(2 * index)),
      },
    );
    expect(Math.abs(distanceM - 1000)).toBeLessThan(10);
  });

  it('includes a short tunnel between two stops', () => {
    const stop = standStill({ durationS: 10 });
    const tunnel = omitFixes(driveStraight({ distanceM: 400, speedKmh: 36 }));
    const result = analyzeLegs([stop, tunnel, stop]);
    expect(result.distanceM).toBeCloseTo(400, 0);
    expect(result).toMatchObject({ movingS: 40, stops: 2 });
  });
});

describe('analyzeDrive', () => {
  it('reports a gap separately from distance, moving time and speed', () => {
    const result = analyzeLegs([
      KILOMETER,
      omitFixes(driveStraight({ distanceM: 3000, speedKmh: 90 })),
      KILOMETER,
    ]);
    expect(result).toMatchObject({
      distanceM: expect.closeTo(2000, 0),
      gapDistanceM: expect.closeTo(3000, 0),
      avgSpeedMps: expect.closeTo(10, 2),
      durationS: 320,
      movingS: 200,
      gapDurationS: 120,
    });
  });

  it('returns the events in order and where they happened', () => {
    const legs = [
      KILOMETER,
      changeSpeed({ fromKmh: 36, toKmh: 0, durationS: 2 }),
      standStill({ durationS: 10 }),
      KILOMETER,
      driveCurve({ angleDeg: -90, speedKmh: 36 }),
      KILOMETER,
    ];
    const { events } = analyzeLegs(legs, { origin: ORIGIN });
    expect(
      events.map(event => [event.type, computeDistanceM(ORIGIN, event)]),
    ).toEqual([
      ['brake', expect.closeTo(1007, -1)],
      ['stop', expect.closeTo(1010, -1)],
      ['left_turn', expect.closeTo(2030, -1)],
    ]);
  });

  it('measures nothing on an empty track', () => {
    expect(analyzeLegs([])).toMatchObject({
      distanceM: 0,
      durationS: 0,
      topSpeedMps: null,
      brakes: null,
      leftTurns: null,
      maxAltM: null,
      events: [],
    });
  });

  it('returns finite, consistent statistics for arbitrary fixes', () => {
    const anyStep = fc.record({
      intervalMs: fc.constantFrom(1, 999, 1000, 1000, 1000, 6500, 60_001),
      eastM: fc.integer({ min: -40, max: 40 }),
      altitudeM: fc.option(fc.nat(50)),
      speedMps: fc.nat(40),
      isSpeedDerived: fc.boolean(),
      headingDeg: fc.option(fc.nat(359)),
      accuracyM: fc.option(fc.nat(50)),
    });
    fc.assert(
      fc.property(fc.array(anyStep, { maxLength: 60, size: 'max' }), steps => {
        let timestampMs = 0;
        const trackPoints = steps.map(
          ({ intervalMs, eastM, ...fields }): TrackPoint => {
            timestampMs += intervalMs;
            return {
              ...fields,
              ...offsetCoordinate(ORIGIN, eastM, 0),
              timestampMs,
            };
          },
        );
        const { statistics } = analyzeDrive(trackPoints);
        const invalidEntries = Object.entries(statistics).filter(
          ([, value]) =>
            value !== null && !(Number.isFinite(value) && value >= 0),
        );
        expect(invalidEntries).toEqual([]);
        expect(
          statistics.movingS + statistics.stoppedS! + statistics.gapDurationS,
        ).toBe(statistics.durationS);
      }),
      { seed: 1 },
    );
  });
});

describe('applyMedianFilter', () => {
  it('equals the middle of each sorted window of 5 values', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(9), { minLength: 5 }), values => {
        const expected = values
          .slice(4)
          .map(
            (_, index) =>
              values.slice(index, index + 5).sort((a, b) => a - b)[2],
          );
        expect(applyMedianFilter(values).slice(2, -2)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
