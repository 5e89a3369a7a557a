import { resetCarPosition } from '../../../dev/preview/resetCarPosition';
import { listDrivesByStatus } from '../../../src/database/driveQueries';
import {
  addActivitySamples,
  buildFixes,
  buildSamples,
  createActivitySample,
  holdSpeed,
} from '../../support/recordingScenarios';
import {
  processSamples,
  startTestRecorder,
} from '../../support/startTestRecorder';

it('keeps a repeated route from starting where the previous one ended', async () => {
  const harness = await startTestRecorder();
  const legs = [holdSpeed(36, 300), holdSpeed(0, 240)];
  await processSamples(harness, buildSamples(legs));
  const samples = addActivitySamples(buildFixes(legs, 900), [
    createActivitySample(930, 'in_vehicle'),
  ]);

  await resetCarPosition(harness.driveSensor, harness.recorder);
  await processSamples(harness, samples);

  const drives = await listDrivesByStatus(harness.database, 'done');
  expect(drives.map(drive => drive.distanceM)).toEqual([
    expect.closeTo(3000, -1),
    expect.closeTo(3000, -1),
  ]);
});
