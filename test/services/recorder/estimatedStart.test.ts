import fc from 'fast-check';
import { latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import { computeDistanceM } from '../../../common/geo';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { omitFixes } from '../../../dev/simulation/legs';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import { recorderCheckpoint } from '../../../src/database/schema';
import { createDetectionState } from '../../../src/domain/detection/detectionState';
import {
  PARKING_POINT,
  recordLateDrive,
  startParkedRecorder,
} from '../../support/lateTrigger';
import { getTimestampMs, holdSpeed } from '../../support/recordingScenarios';
import {
  processSamples,
  restartRecorder,
  startTestRecorder,
} from '../../support/startTestRecorder';

describe('a drive whose first fix is 1 km from the last known position', () => {
  let recording: Awaited<ReturnType<typeof recordLateDrive>>;

  beforeAll(async () => {
    recording = await recordLateDrive(await startParkedRecorder(), {
      offsetM: 1001,
    });
  });

  it('starts at that position', () => {
    expect(
      computeDistanceM(recording.route.estimatedStart!, PARKING_POINT),
    ).toBeLessThan(1);
  });

  it('adds the line to the distance', () => {
    expect(recording.drive.distanceM).toBeCloseTo(4000, -1);
  });

  it('adds the time of the line at 30 km/h', () => {
    expect(recording.drive).toMatchObject({
      startedAtMs: getTimestampMs(7080),
      durationS: 300,
      movingS: 300,
    });
  });

  it('leaves the line out of the average speed and the gaps', () => {
    expect(recording.drive).toMatchObject({
      avgSpeedMps: expect.closeTo(3000 / 180, 1),
      gapDistanceM: 0,
    });
  });

  it('claims the cells of the line first', () => {
    const { latitude, longitude } = PARKING_POINT;

    expect(recording.route.cellIds[0]).toBe(
      latLngToCell(latitude, longitude, CELL_RESOLUTION),
    );
  });

  it('starts the elevation profile after the line', () => {
    expect(recording.route.elevationProfile[0]!.distanceM).toBeCloseTo(
      1000,
      -2,
    );
  });
});

it.each([
  { offsetM: 40, hasEstimatedStart: false },
  { offsetM: 60, hasEstimatedStart: true },
  { offsetM: 4990, hasEstimatedStart: true },
  { offsetM: 5010, hasEstimatedStart: false },
])(
  'has hasEstimatedStart $hasEstimatedStart if the first fix is $offsetM m away',
  async ({ offsetM, hasEstimatedStart }) => {
    const { drive } = await recordLateDrive(await startParkedRecorder(), {
      offsetM,
    });

    expect(drive.estimatedStart !== null).toBe(hasEstimatedStart);
  },
);

it('never starts a drive before the previous one ended', async () => {
  const options = fc.record({
    offsetM: fc.nat(6000),
    firstFixS: fc.integer({ min: 391, max: 1200 }),
  });

  await fc.assert(
    fc.asyncProperty(options, async lateDriveOptions => {
      const { drive } = await recordLateDrive(
        await startParkedRecorder(),
        lateDriveOptions,
      );

      expect(drive.startedAtMs).toBeGreaterThanOrEqual(
        PARKING_POINT.timestampMs,
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});

it('keeps a drive that is long enough only with the line', async () => {
  const { drive } = await recordLateDrive(await startParkedRecorder(), {
    legs: [holdSpeed(36, 40)],
  });

  expect(drive.distanceM).toBeCloseTo(1400, -1);
});

it('estimates the start if the first fixes are at a red light', async () => {
  const { drive } = await recordLateDrive(await startParkedRecorder(), {
    legs: [holdSpeed(0, 60), holdSpeed(60, 180)],
  });

  expect(drive.estimatedStart?.distanceM).toBeCloseTo(1000, -1);
});

it('extends the line over a second pause that follows the first fixes', async () => {
  const { drive } = await recordLateDrive(await startParkedRecorder(), {
    legs: [holdSpeed(0, 5), omitFixes(holdSpeed(60, 120)), holdSpeed(60, 180)],
  });

  expect(drive.estimatedStart?.distanceM).toBeCloseTo(3000, -1);
});

it.each([
  [
    'the first fixes are a walk to the car',
    { legs: [holdSpeed(5, 90), holdSpeed(0, 30), holdSpeed(60, 180)] },
  ],
  ['no car could cover the line during the pause', { firstFixS: 400 }],
])('estimates no start if %s', async (_, options) => {
  const { drive } = await recordLateDrive(await startParkedRecorder(), options);

  expect(drive).toMatchObject({
    estimatedStart: null,
    distanceM: expect.closeTo(3000, -1),
  });
});

it('estimates no start for a manual drive', async () => {
  const harness = await startParkedRecorder();
  harness.clock.advanceTo(getTimestampMs(7200));
  await harness.recorder.startManualDrive();

  const { drive } = await recordLateDrive(harness, {
    legs: [holdSpeed(60, 180), holdSpeed(0, 420)],
  });

  expect(drive).toMatchObject({ startMode: 'manual', estimatedStart: null });
});

describe('a line that crosses the border of a city', () => {
  const GIBRALTAR = { latitude: 36.135, longitude: -5.352 };
  const LA_LINEA = { latitude: 36.168, longitude: -5.352 };

  async function recordAcrossBorder() {
    const harness = await startTestRecorder();
    await harness.recorder.setInitialPosition(GIBRALTAR);
    const { samples } = buildDrive([holdSpeed(50, 60), holdSpeed(0, 190)], {
      startMs: getTimestampMs(3600),
      origin: LA_LINEA,
      headingDeg: 90,
    });
    await processSamples(harness, samples);
    return (await listDrivesByStatus(harness.database, 'done'))[0]!;
  }

  it('gives the drive the city of its estimated start', async () => {
    expect((await recordAcrossBorder()).startPlace).toBe('Gibraltar');
  });

  it('is the first edge of the thumbnail', async () => {
    const { thumbnail } = await recordAcrossBorder();

    expect(thumbnail.map(([, y]) => Math.round(y))).toEqual([100, 0, 0]);
  });
});

describe('the last known position', () => {
  it('survives a restart', async () => {
    const harness = await startParkedRecorder();
    await restartRecorder(harness);

    const { drive } = await recordLateDrive(harness);

    expect(drive.estimatedStart?.distanceM).toBeCloseTo(1000, -1);
  });

  it('is the end of the last drive after an upgrade', async () => {
    const harness = await startParkedRecorder();
    await harness.recorder.dispose();
    await harness.database.update(recorderCheckpoint).set({
      journalId: null,
      detectionState: JSON.stringify(createDetectionState()),
    });
    await restartRecorder(harness);

    const { drive } = await recordLateDrive(harness);

    expect(drive.estimatedStart?.distanceM).toBeCloseTo(1000, -1);
  });

  it('is not replaced by an initial position', async () => {
    const harness = await startParkedRecorder();
    await harness.recorder.setInitialPosition({ latitude: 1, longitude: 1 });

    const { drive } = await recordLateDrive(harness);

    expect(drive.estimatedStart?.distanceM).toBeCloseTo(1000, -1);
  });
});
