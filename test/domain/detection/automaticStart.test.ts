import { omitFixes } from '../../../dev/simulation/legs';
import {
  addActivitySamples,
  buildFixes,
  buildSamples,
  createActivitySample,
  createMonitoringSensor,
  detectDrives,
  detectJournalDrives,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';

describe('automatic start', () => {
  it.each([
    { speedKmh: 16, durationS: 32, expectedCount: 1 },
    { speedKmh: 16, durationS: 29, expectedCount: 0 },
    { speedKmh: 15, durationS: 300, expectedCount: 0 },
  ])(
    'starts $expectedCount drive(s) after $durationS s at $speedKmh km/h',
    ({ speedKmh, durationS, expectedCount }) => {
      const samples = buildSamples([
        holdSpeed(speedKmh, durationS),
        holdSpeed(10, 10),
      ]);

      expect(detectDrives(samples)).toHaveLength(expectedCount);
    },
  );

  it('does not add up interrupted runs', () => {
    const samples = buildSamples([
      holdSpeed(50, 25),
      holdSpeed(10, 3),
      holdSpeed(50, 25),
    ]);

    expect(detectDrives(samples)).toEqual([]);
  });

  it.each([
    ['no activity sample', []],
    ['medium confidence', [createActivitySample(0, 'in_vehicle', 'medium')]],
    ['a cycling sample', [createActivitySample(0, 'cycling')]],
  ])('does not start with %s', (_, activitySamples) => {
    expect(
      detectDrives(buildSamples([holdSpeed(30, 120)], activitySamples)),
    ).toEqual([]);
  });

  it('does not start when auto-detect is disabled', () => {
    const sensor = createMonitoringSensor();
    sensor.emitSamples(buildSamples([holdSpeed(50, 120)]));

    expect(detectJournalDrives(sensor, false)).toEqual([]);
  });

  it('starts when the activity sample and the sustained speed do not coincide', () => {
    const samples = buildSamples(
      [holdSpeed(12, 60), holdSpeed(50, 40)],
      [
        createActivitySample(10, 'in_vehicle'),
        createActivitySample(20, 'unknown', 'low'),
        createActivitySample(50, 'cycling'),
      ],
    );

    expect(detectDrives(samples)).toEqual([{ startMode: 'auto', startS: 0 }]);
  });

  it('starts on a phone that reports every speed as 0', () => {
    const fixes = buildFixes([holdSpeed(50, 60)]).map(fix => ({
      ...fix,
      speedMps: 0,
    }));

    expect(detectDrives(addActivitySamples(fixes))).toMatchObject([
      { startS: 0 },
    ]);
  });

  it('counts a tunnel toward the sustained speed', () => {
    const samples = buildSamples([
      holdSpeed(50, 10),
      omitFixes(holdSpeed(50, 90)),
      holdSpeed(50, 10),
    ]);

    expect(detectDrives(samples)).toMatchObject([{ startS: 0 }]);
  });

  it('ignores an in_vehicle sample from before a walk', () => {
    const samples = buildSamples(
      [holdSpeed(5, 60), holdSpeed(25, 120)],
      [
        createActivitySample(0, 'in_vehicle'),
        createActivitySample(30, 'walking'),
      ],
    );

    expect(detectDrives(samples)).toEqual([]);
  });
});

describe('backdating', () => {
  it('reaches back across a red light to the first movement', () => {
    const samples = buildSamples(
      [
        holdSpeed(0, 100),
        holdSpeed(40, 20),
        holdSpeed(0, 90),
        holdSpeed(50, 90),
      ],
      [createActivitySample(280, 'in_vehicle')],
    );

    expect(detectDrives(samples)).toMatchObject([{ startS: 100 }]);
  });

  it('excludes the walk to the car', () => {
    const samples = buildSamples(
      [holdSpeed(5, 100), holdSpeed(0, 20), holdSpeed(50, 90)],
      [
        createActivitySample(0, 'walking'),
        createActivitySample(170, 'in_vehicle'),
      ],
    );

    expect(detectDrives(samples)).toMatchObject([{ startS: 120 }]);
  });

  it('excludes a bicycle ride that ended in a 3-minute stop', () => {
    const samples = buildSamples(
      [holdSpeed(20, 100), holdSpeed(0, 200), holdSpeed(50, 90)],
      [
        createActivitySample(0, 'cycling'),
        createActivitySample(350, 'in_vehicle'),
      ],
    );

    expect(detectDrives(samples)).toMatchObject([{ startS: 300 }]);
  });

  it('is not cut by a walking sample in the moving car', () => {
    const samples = buildSamples(
      [holdSpeed(50, 120)],
      [
        createActivitySample(15, 'walking'),
        createActivitySample(100, 'in_vehicle'),
      ],
    );

    expect(detectDrives(samples)).toMatchObject([{ startS: 0 }]);
  });

  it('excludes a cached fix from before the capture', async () => {
    const fixes = buildFixes([holdSpeed(50, 60)]);
    const sensor = createMonitoringSensor();
    await sensor.startCapture('automatic');

    sensor.emitSamples([
      { ...fixes[0]!, timestampMs: getTimestampMs(-120) },
      ...addActivitySamples(fixes),
    ]);

    expect(detectJournalDrives(sensor)).toMatchObject([{ startS: 0 }]);
  });
});
