import { offsetCoordinate } from '../../common/geo';
import { buildDrive } from '../../dev/simulation/buildDrive';
import type { Leg } from '../../dev/simulation/legs';
import {
  getDriveRoute,
  listDrivesByStatus,
} from '../../src/database/driveQueries';
import { getTimestampMs, holdSpeed } from './recordingScenarios';
import {
  processSamples,
  startTestRecorder,
  type RecorderHarness,
} from './startTestRecorder';

const PARKING_LEG = holdSpeed(0, 190);
const FIRST_DRIVE = buildDrive([holdSpeed(50, 200), PARKING_LEG], {
  startMs: getTimestampMs(0),
});

export const PARKING_POINT = FIRST_DRIVE.trackPoints.at(-1)!;

/** Starts a recorder whose last capture ended at PARKING_POINT, at 390 s. */
export async function startParkedRecorder(): Promise<RecorderHarness> {
  const harness = await startTestRecorder();
  await processSamples(harness, FIRST_DRIVE.samples);
  return harness;
}

interface LateDriveOptions {
  /** How far north of PARKING_POINT the first fix is. */
  offsetM?: number;
  firstFixS?: number;
  legs?: Leg[];
}

/** By default, the fixes cover 3 km in 180 s and begin 1 km from PARKING_POINT. */
export function buildLateDrive({
  offsetM = 1000,
  firstFixS = 7200,
  legs = [holdSpeed(60, 180)],
}: LateDriveOptions = {}) {
  return buildDrive([...legs, PARKING_LEG], {
    startMs: getTimestampMs(firstFixS),
    origin: offsetCoordinate(PARKING_POINT, 0, offsetM),
    headingDeg: 0,
  });
}

/** Records `buildLateDrive(options)`, and returns the latest done drive with its route. */
export async function recordLateDrive(
  harness: RecorderHarness,
  options?: LateDriveOptions,
) {
  await processSamples(harness, buildLateDrive(options).samples);
  const drive = (await listDrivesByStatus(harness.database, 'done')).at(-1)!;
  return { drive, route: (await getDriveRoute(harness.database, drive.id))! };
}
