import { offsetCoordinate } from '../../../common/geo';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import {
  addActivitySamples,
  buildFixes,
  createActivitySample,
  getTimestampMs,
  holdSpeed,
} from '../../support/recordingScenarios';
import {
  processSamples,
  startTestRecorder,
} from '../../support/startTestRecorder';

const FIXES = buildFixes([holdSpeed(36, 300), holdSpeed(0, 240)], 900);
const FIRST_FIX = FIXES[0]!;

it.each([
  { origin: 'a later centre', centerS: 600, accuracyM: 150, expectedM: 400 },
  {
    origin: 'a position later than the centre',
    centerS: -60,
    accuracyM: 5,
    expectedM: 2000,
  },
  {
    origin: 'the first fix if the centre is inaccurate',
    centerS: 600,
    accuracyM: 151,
    expectedM: 0,
  },
])('starts a drive at $origin', async ({ centerS, accuracyM, expectedM }) => {
  const harness = await startTestRecorder();
  await harness.recorder.setInitialPosition(
    offsetCoordinate(FIRST_FIX, -2000, 0),
  );
  harness.clock.advanceTo(FIRST_FIX.timestampMs);

  await harness.driveSensor.startCapture('automatic', {
    ...FIRST_FIX,
    ...offsetCoordinate(FIRST_FIX, -400, 0),
    timestampMs: getTimestampMs(centerS),
    accuracyM,
  });
  await processSamples(
    harness,
    addActivitySamples(FIXES, [createActivitySample(900, 'in_vehicle')]),
  );

  const [drive] = await listDrivesByStatus(harness.database, 'done');
  expect(drive?.distanceM).toBeCloseTo(3000 + expectedM, -1);
});
