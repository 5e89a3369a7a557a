import fc from 'fast-check';
import { offsetCoordinate } from '../../../common/geo';
import {
  addFalseRun,
  type FalseRun,
} from '../../../dev/simulation/addFalseRun';
import { driveCurve, omitFixes } from '../../../dev/simulation/legs';
import { removeFalseRuns } from '../../../src/domain/detection/removeFalseRuns';
import type {
  LocationSample,
  SensorSample,
} from '../../../src/shared/types/sensorSample';
import { filterFixes, listTimestamps } from '../../support/filteredFixes';
import {
  buildFixes,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';
import { createStopToStopLegs } from '../../support/transportLegs';

function listTrueTimestamps(samples: readonly SensorSample[]): number[] {
  return listTimestamps(
    removeFalseRuns(
      filterFixes(samples.filter(sample => sample.type === 'location')),
    ),
  );
}

function expectOnlyRunsRemoved(
  fixes: LocationSample[],
  ...runs: FalseRun[]
): void {
  const trueFixes = new Set<SensorSample>(fixes);
  const samples = runs.reduce<SensorSample[]>(addFalseRun, fixes);
  expect(listTrueTimestamps(samples)).toEqual(
    listTimestamps(samples.filter(sample => trueFixes.has(sample))),
  );
}

function createRun(
  kind: FalseRun['kind'],
  startS: number,
  durationS: number,
): FalseRun {
  return {
    kind,
    startMs: getTimestampMs(startS),
    durationS,
    eastM: 0,
    northM: 3000,
  };
}

describe('false fixes', () => {
  it('removes a run that is longer than the true runs around it together', () => {
    expectOnlyRunsRemoved(
      buildFixes([holdSpeed(60, 720)]),
      createRun('moving', 120, 480),
    );
  });

  it('removes a run with pauses in it', () => {
    const fixes = buildFixes([holdSpeed(60, 900)]).filter(
      (_, index) => index < 620 || index % 60 >= 10,
    );
    expectOnlyRunsRemoved(fixes, createRun('moving', 600, 301));
  });

  it('removes each of 40 runs that alternate with true ones', () => {
    const runs = Array.from({ length: 40 }, (_, index) =>
      createRun('offset', 20 + 30 * index, 10),
    );
    expectOnlyRunsRemoved(buildFixes([holdSpeed(60, 1230)]), ...runs);
  });

  it('removes the same network position before and after a round trip', () => {
    const garage = holdSpeed(0, 100);
    const road = holdSpeed(50, 200);
    const fixes = buildFixes([
      garage,
      road,
      driveCurve({ angleDeg: 180 }),
      road,
      garage,
    ]);
    expectOnlyRunsRemoved(
      fixes,
      createRun('network', 0, 100),
      createRun('network', 505, 101),
    );
  });

  it('removes a run that starts at the exit of a tunnel', () => {
    const road = holdSpeed(80, 200);
    expectOnlyRunsRemoved(buildFixes([road, omitFixes(road), road]), {
      ...createRun('offset', 400, 20),
      northM: 800,
    });
  });

  it('removes a run with two minutes without fixes on each side', () => {
    expectOnlyRunsRemoved(buildFixes([holdSpeed(60, 1200)]), {
      ...createRun('moving', 400, 400),
      northM: 20_000,
      signalLossS: 120,
    });
  });

  it('removes a run from a track without reported speeds', () => {
    const fixes = buildFixes([holdSpeed(60, 600)]).map(fix => ({
      ...fix,
      speedMps: null,
    }));
    expectOnlyRunsRemoved(fixes, createRun('offset', 200, 120));
  });

  it('removes stale fixes of an earlier position within a tunnel', () => {
    fc.assert(
      fc.property(
        fc.record({
          speedKmh: fc.integer({ min: 40, max: 130 }),
          tunnelS: fc.integer({ min: 20, max: 240 }),
          tunnelPct: fc.integer({ min: 5, max: 80 }),
          staleIndex: fc.nat(120),
          staleCount: fc.integer({ min: 1, max: 3 }),
          speedMps: fc.constantFrom(null, 0, 14),
        }),
        ({
          speedKmh,
          tunnelS,
          tunnelPct,
          staleIndex,
          staleCount,
          speedMps,
        }) => {
          const road = holdSpeed(speedKmh, 180);
          const fixes = buildFixes([
            road,
            omitFixes(holdSpeed(speedKmh, tunnelS)),
            road,
          ]);
          const staleFixes = Array.from({ length: staleCount }, (_, index) => ({
            ...fixes[staleIndex]!,
            speedMps,
            timestampMs: getTimestampMs(
              180 + Math.floor((tunnelS * tunnelPct) / 100) + index,
            ),
          }));

          const points = filterFixes(fixes.toSpliced(181, 0, ...staleFixes));
          const staleTimestamps = listTimestamps(staleFixes);

          expect(listTimestamps(removeFalseRuns(points))).toEqual(
            listTimestamps(points).filter(
              timestampMs => !staleTimestamps.includes(timestampMs),
            ),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('true fixes', () => {
  const town = holdSpeed(50, 120);

  it.each([
    ['a tunnel', holdSpeed(50, 300)],
    ['a gap on a much faster road', holdSpeed(130, 900)],
    ['a flight of an hour', holdSpeed(700, 3600)],
  ])('keeps both sides of %s', (_, gap) => {
    const fixes = buildFixes([town, omitFixes(gap), town]);

    expect(listTrueTimestamps(fixes)).toEqual(listTimestamps(fixes));
  });

  it('keeps both sides of a tunnel in which the position froze', () => {
    const fixes = buildFixes([holdSpeed(90, 400)]).map(
      (fix, index, allFixes) =>
        index > 100 && index < 220
          ? { ...allFixes[100]!, timestampMs: fix.timestampMs, speedMps: 0 }
          : fix,
    );

    expect(listTrueTimestamps(fixes)).toEqual(listTimestamps(fixes));
  });

  it('keeps both sides of a position correction of 300 m', () => {
    const fixes = buildFixes([holdSpeed(90, 400)]).map((fix, index) =>
      index < 200 ? fix : { ...fix, ...offsetCoordinate(fix, 0, 300) },
    );

    expect(listTrueTimestamps(fixes)).toEqual(listTimestamps(fixes));
  });

  it('keeps every point of a track with any usual interval', () => {
    const fixes = buildFixes(
      [30, 50, 120, 50, 90, 30].flatMap(speedKmh =>
        createStopToStopLegs({ distanceM: speedKmh ** 2, speedKmh }),
      ),
    );

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 240 }),
        fc.boolean(),
        (intervalS, hasSpeeds) => {
          const sparseFixes = fixes
            .filter((_, index) => index % intervalS === 0)
            .map(fix => (hasSpeeds ? fix : { ...fix, speedMps: null }));

          expect(listTrueTimestamps(sparseFixes)).toEqual(
            listTimestamps(sparseFixes),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns no points for an empty track', () => {
    expect(removeFalseRuns([])).toEqual([]);
  });
});
