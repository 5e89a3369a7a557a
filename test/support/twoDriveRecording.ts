import { buildDrive } from '../../dev/simulation/buildDrive';
import {
  changeLane,
  createLeg,
  driveCurve,
  omitFixes,
} from '../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../dev/simulation/phonePose';
import {
  getDriveRoute,
  listDrivesByStatus,
} from '../../src/database/driveQueries';
import { listPlaces } from '../../src/database/placeRepository';
import { localCells } from '../../src/database/schema';
import { getLifetimeTotals } from '../../src/database/totalsRepository';
import { getTimestampMs, holdSpeed, splitSamples } from './recordingScenarios';
import {
  processSamples,
  startTestRecorder,
  type RecorderHarness,
} from './startTestRecorder';

const TRIP_LEGS = [
  createLeg(10, 0, 22),
  holdSpeed(80, 20),
  changeLane({ speedKmh: 80 }),
  omitFixes(holdSpeed(80, 70)),
  createLeg(4, 22, 6),
  driveCurve({ angleDeg: 90 }),
  createLeg(15, 6, 0),
  holdSpeed(0, 195),
];
/** Two drives. Only the first has motion samples, and only the second lacks reported speeds. */
export const SAMPLES = buildDrive([...TRIP_LEGS, ...TRIP_LEGS], {
  startMs: getTimestampMs(0),
  phoneOrientation: PHONE_ORIENTATIONS.upright,
})
  .samples.filter(
    sample =>
      sample.type !== 'motion' || sample.timestampMs < getTimestampMs(125),
  )
  .map(sample =>
    sample.type === 'location' &&
    sample.timestampMs > getTimestampMs(330) &&
    sample.timestampMs < getTimestampMs(435)
      ? { ...sample, speedMps: null }
      : sample,
  );
export const [EARLY_SAMPLES, LATE_SAMPLES] = splitSamples(SAMPLES, 125);

/** Returns everything that recording stores, without the random drive IDs. */
export async function readStoredData({ database }: RecorderHarness) {
  const drives = await listDrivesByStatus(database, 'done');
  return {
    drives: await Promise.all(
      drives.map(async ({ id, ...drive }) => ({
        // A place's ID is random.
        drive: { ...drive, startPlaceId: null, endPlaceId: null },
        route: await getDriveRoute(database, id),
      })),
    ),
    visitCounts: (await listPlaces(database, { limit: 10 })).map(
      place => place.visitCount,
    ),
    cells: await database.select().from(localCells),
    totals: await getLifetimeTotals(database),
  };
}

export async function beginDrive(): Promise<RecorderHarness> {
  const harness = await startTestRecorder();
  await processSamples(harness, EARLY_SAMPLES);
  return harness;
}

export type StoredData = Awaited<ReturnType<typeof readStoredData>>;

export async function recordWithoutFaults(): Promise<StoredData> {
  const harness = await startTestRecorder();
  await processSamples(harness, SAMPLES);
  return readStoredData(harness);
}
