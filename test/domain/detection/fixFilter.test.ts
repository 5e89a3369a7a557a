import fc from 'fast-check';
import { offsetCoordinate } from '../../../common/geo';
import { convertKmhToMps, HOUR_MS } from '../../../common/units';
import { createLeg, omitFixes } from '../../../dev/simulation/legs';
import { createRandom } from '../../../dev/simulation/random';
import type { LocationSample } from '../../../src/shared/types/sensorSample';
import { filterFixes, listTimestamps } from '../../support/filteredFixes';
import {
  buildFixes,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';

const FIXES = buildFixes([holdSpeed(100, 30)]);

function changeFix(
  fixes: LocationSample[],
  index: number,
  changes: Partial<LocationSample>,
): LocationSample[] {
  return fixes.with(index, { ...fixes[index]!, ...changes });
}

describe('fix rejection', () => {
  it.each<[string, Partial<LocationSample>]>([
    ['accuracyM above 50', { accuracyM: 50.1 }],
    ['a negative accuracyM', { accuracyM: -1 }],
    ['the position (0, 0)', { latitude: 0, longitude: 0 }],
    ['a repeated timestamp', { timestampMs: getTimestampMs(9) }],
    ['a decreasing timestamp', { timestampMs: getTimestampMs(3) }],
    ['a future timestamp', { timestampMs: getTimestampMs(10) + HOUR_MS }],
  ])('rejects only the fix with %s', (_, changes) => {
    const points = filterFixes(changeFix(FIXES, 10, changes));

    expect(listTimestamps(points)).toEqual(
      listTimestamps(FIXES.toSpliced(10, 1)),
    );
  });

  it.each([50, null])('accepts accuracyM %p', accuracyM => {
    expect(filterFixes(changeFix(FIXES, 10, { accuracyM }))).toHaveLength(
      FIXES.length,
    );
  });

  it.each([
    [89, 11],
    [91, 0],
  ])(
    'at an implied speed of %i m/s accepts %i of 11 fixes',
    (speedMps, expectedCount) => {
      expect(filterFixes(buildFixes([createLeg(10, speedMps)]))).toHaveLength(
        expectedCount,
      );
    },
  );

  it('keeps every fix after a displaced one, also at the start and after a tunnel', () => {
    const fixes = buildFixes([
      holdSpeed(100, 8),
      omitFixes(holdSpeed(100, 200)),
      holdSpeed(100, 8),
    ]);
    const offsetM = fc.oneof(
      fc.integer({ min: -200, max: 200 }),
      fc.integer({ min: -9000, max: 9000 }),
    );

    fc.assert(
      fc.property(
        fc.nat(fixes.length - 3),
        offsetM,
        offsetM,
        (index, eastM, northM) => {
          const outlier = offsetCoordinate(fixes[index]!, eastM, northM);

          const points = filterFixes(changeFix(fixes, index, outlier));

          expect(listTimestamps(points)).toEqual(
            expect.arrayContaining(listTimestamps(fixes.slice(index + 1))),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('a jump', () => {
  const displaceFixes = (fixes: LocationSample[], count: number) =>
    fixes.map((fix, index) =>
      index >= 10 && index < 10 + count
        ? { ...fix, ...offsetCoordinate(fix, 0, 5000) }
        : fix,
    );

  it('rejects one fix', () => {
    expect(listTimestamps(filterFixes(displaceFixes(FIXES, 1)))).toEqual(
      listTimestamps(FIXES.toSpliced(10, 1)),
    );
  });

  it('passes two consistent fixes, and the fixes on both sides of them', () => {
    expect(listTimestamps(filterFixes(displaceFixes(FIXES, 2)))).toEqual(
      listTimestamps(FIXES),
    );
  });

  it('adds nothing to a derived speed', () => {
    const fixes = FIXES.map(fix => ({ ...fix, speedMps: null }));

    const points = filterFixes(displaceFixes(fixes, 10));

    expect(Math.max(...points.map(point => point.speedMps))).toBeCloseTo(
      convertKmhToMps(100),
      1,
    );
  });
});

describe('speed derivation', () => {
  it.each([null, 0])(
    'derives the speed of a moving car that always reports %p',
    speedMps => {
      const points = filterFixes(FIXES.map(fix => ({ ...fix, speedMps })));

      expect(points[10]).toMatchObject({
        speedMps: expect.closeTo(convertKmhToMps(100), 1),
        isSpeedDerived: true,
      });
    },
  );

  it('keeps the speed continuous when the reported speed drops to 0 at 100 km/h', () => {
    const points = filterFixes(
      FIXES.map((fix, index) => (index < 10 ? fix : { ...fix, speedMps: 0 })),
    );

    expect(Math.min(...points.map(point => point.speedMps))).toBeCloseTo(
      convertKmhToMps(100),
      1,
    );
  });

  it('derives the speed from fixes that are 30 s apart', () => {
    const fixes = buildFixes([holdSpeed(36, 90)])
      .filter((_, index) => index % 30 === 0)
      .map(fix => ({ ...fix, speedMps: null }));

    expect(filterFixes(fixes)[1]?.speedMps).toBeCloseTo(10, 1);
  });

  it('keeps a reported 0 after the car has slowed down', () => {
    const points = filterFixes(
      buildFixes([createLeg(10, 14, 0), holdSpeed(0, 10)]),
    );

    expect(points.slice(10)).toMatchObject(
      Array(11).fill({ speedMps: 0, isSpeedDerived: false }),
    );
  });

  it('keeps the first reported 0 of a stop when fixes are 5 s apart', () => {
    const fixes = buildFixes([createLeg(10, 20, 0), holdSpeed(0, 10)]).filter(
      (_, index) => index % 5 === 0,
    );

    expect(filterFixes(fixes).map(point => point.speedMps)).toEqual([
      20, 10, 0, 0, 0,
    ]);
  });

  it('derives no speed from drift within the accuracy', () => {
    const random = createRandom(1);
    const fixes = buildFixes([holdSpeed(0, 300)]).map(fix => ({
      ...fix,
      ...offsetCoordinate(
        fix,
        random.sampleUniform(-8, 8),
        random.sampleUniform(-8, 8),
      ),
      accuracyM: 10,
    }));

    expect(filterFixes(fixes).filter(point => point.speedMps > 0)).toEqual([]);
  });

  it('derives no speed from a single position jump', () => {
    const fixes = buildFixes([holdSpeed(0, 30)]).map((fix, index) =>
      index < 10 ? fix : { ...fix, ...offsetCoordinate(fix, 60, 0) },
    );

    expect(filterFixes(fixes).filter(point => point.speedMps > 0)).toEqual([]);
  });
});
