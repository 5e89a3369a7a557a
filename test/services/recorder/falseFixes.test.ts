import fc from 'fast-check';
import {
  computeDistanceM,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
} from '../../../common/geo';
import {
  addFalseRun,
  FALSE_RUN_KINDS,
  type FalseRun,
} from '../../../dev/simulation/addFalseRun';
import { omitFixes } from '../../../dev/simulation/legs';
import {
  addActivitySamples,
  buildFixes,
  buildSamples,
  createActivitySample,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';
import { replayDrives } from '../../support/replayDrives';
import { createStopToStopLegs } from '../../support/transportLegs';

const DRIVE_S = 600;
const PARKING_S = 240;
const ROAD = holdSpeed(50, 300);
const PARKING = holdSpeed(0, PARKING_S);
const NIGHT = omitFixes(holdSpeed(0, 7200));

function createGarageRun(startS: number, durationS: number): FalseRun {
  return {
    kind: 'network',
    startMs: getTimestampMs(startS),
    durationS,
    eastM: 0,
    northM: 1500,
  };
}

describe('a run of false fixes', () => {
  it.each<[string, (durationS: number) => [startS: number, endS: number]]>([
    ['start', durationS => [0, durationS]],
    ['middle', durationS => [150, 150 + durationS]],
    ['end', durationS => [DRIVE_S - durationS, 2 * DRIVE_S]],
  ])(
    'at the %s of a drive leaves one drive with exactly the true points',
    (_, getInterval) =>
      fc.assert(
        fc.asyncProperty(
          fc.record({
            kind: fc.constantFrom(...FALSE_RUN_KINDS),
            speedKmh: fc.integer({ min: 40, max: 200 }),
            durationS: fc.integer({ min: 2, max: 280 }),
            offsetM: fc.constantFrom(1200, 3000, 20_000, 300_000),
            bearingDeg: fc.constantFrom(0, 150, 210, 330),
          }),
          async ({ kind, speedKmh, durationS, offsetM, bearingDeg }) => {
            const [startS, endS] = getInterval(durationS);
            const fixes = buildFixes(
              createStopToStopLegs({
                distanceM: (speedKmh * DRIVE_S) / 3.6,
                speedKmh,
                dwellS: PARKING_S,
              }),
            );
            const samples = addFalseRun(addActivitySamples(fixes), {
              kind,
              startMs: getTimestampMs(startS),
              durationS: endS - startS,
              eastM: offsetM * Math.sin(bearingDeg * RADIANS_PER_DEGREE),
              northM: offsetM * Math.cos(bearingDeg * RADIANS_PER_DEGREE),
            });
            const isFalse = ({ timestampMs }: { timestampMs: number }) =>
              timestampMs >= getTimestampMs(startS) &&
              timestampMs < getTimestampMs(endS);
            const isDriving = ({ speedMps }: { speedMps: number | null }) =>
              speedMps! > 5;

            const drives = await replayDrives(samples);

            expect(drives).toMatchObject([
              { needsConfirmation: false, estimatedStart: null },
            ]);
            const { trackPoints } = drives[0]!;
            expect(trackPoints.filter(isFalse)).toHaveLength(0);
            expect(trackPoints.filter(isDriving)).toHaveLength(
              fixes.filter(fix => isDriving(fix) && !isFalse(fix)).length,
            );
          },
        ),
        { seed: 1, numRuns: 20 },
      ),
  );

  it('does not become a drive by outlasting the 30 minutes that end the true one', async () => {
    const samples = addFalseRun(
      buildSamples([holdSpeed(0, 5), holdSpeed(100, 3300), PARKING]),
      {
        ...createGarageRun(700, 2200),
        kind: 'moving',
        northM: 20_000,
      },
    );

    const drives = await replayDrives(samples);

    expect(drives.map(drive => drive.trackPoints[0]!.timestampMs)).toEqual([
      getTimestampMs(5),
      getTimestampMs(2900),
    ]);
  });

  it('is removed from a manual drive', async () => {
    const samples = addFalseRun(
      buildSamples([PARKING, ROAD]),
      createGarageRun(0, PARKING_S),
    );

    const [drive] = await replayDrives(samples, 'manual');

    expect(drive!.distanceM).toBeCloseTo(4167, -2);
  });
});

describe('the estimated start', () => {
  it('is not a false position that precedes the first true fix', async () => {
    const samples = addFalseRun(
      buildSamples([PARKING, omitFixes(holdSpeed(20, 70)), ROAD, PARKING]),
      createGarageRun(0, PARKING_S + 1),
    );

    expect(await replayDrives(samples)).toMatchObject([
      { estimatedStart: null, startedAtMs: getTimestampMs(310) },
    ]);
  });

  it('is not a single stale fix that precedes the first true fix', async () => {
    const samples = addFalseRun(
      buildSamples([omitFixes(holdSpeed(0, 120)), ROAD, PARKING]),
      { ...createGarageRun(0, 1), northM: 4000 },
    );

    expect(await replayDrives(samples)).toMatchObject([
      { estimatedStart: null, startedAtMs: getTimestampMs(120) },
    ]);
  });

  it.each([
    ['after the previous drive', createGarageRun(320, 221)],
    ['before the departure', createGarageRun(7740, 61)],
    ['from the arrival to the departure', createGarageRun(320, 7481)],
  ])('is the parking position despite false fixes %s', async (_, run) => {
    const fixes = buildFixes([
      ROAD,
      PARKING,
      NIGHT,
      holdSpeed(0, 60),
      omitFixes(holdSpeed(50, 65)),
      ROAD,
      PARKING,
    ]);
    const activitySamples = [
      createActivitySample(0, 'in_vehicle'),
      createActivitySample(7740, 'in_vehicle'),
    ];

    const drives = await replayDrives(
      addFalseRun(addActivitySamples(fixes, activitySamples), run),
    );

    expect(
      computeDistanceM(drives[1]!.estimatedStart!, fixes[300]!),
    ).toBeLessThan(1);
  });
});

it('records both drives of a phone that was moved 20 km in 10 minutes while off', async () => {
  const laterFixes = buildFixes([ROAD, PARKING], 1140).map(fix => ({
    ...fix,
    ...offsetCoordinate(fix, 0, 20_000),
  }));
  const activitySamples = [
    createActivitySample(0, 'in_vehicle'),
    createActivitySample(1140, 'in_vehicle'),
  ];

  const drives = await replayDrives(
    addActivitySamples(
      [...buildFixes([ROAD, PARKING]), ...laterFixes],
      activitySamples,
    ),
  );

  expect(drives.map(drive => drive.distanceM)).toEqual(
    Array(2).fill(expect.closeTo(4167, -2)),
  );
});
