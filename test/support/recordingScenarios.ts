// Times in recording tests are seconds after SCENARIO_START_MS.
import { convertKmhToMps, SECOND_MS } from '../../common/units';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeDriveSensor } from '../../dev/fakes/FakeDriveSensor';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { createLeg, type Leg } from '../../dev/simulation/legs';
import { createDetectionState } from '../../src/domain/detection/detectionState';
import { reduceSamples } from '../../src/domain/detection/reduceSamples';
import type { EndReason, StartMode } from '../../src/shared/types/drive';
import type {
  ActivitySample,
  LocationSample,
  SensorSample,
} from '../../src/shared/types/sensorSample';

const SCENARIO_START_MS = Date.UTC(2027, 0, 8, 23, 50);

export function getTimestampMs(elapsedS: number): number {
  return SCENARIO_START_MS + elapsedS * SECOND_MS;
}

function getElapsedS(timestampMs: number): number {
  return (timestampMs - SCENARIO_START_MS) / SECOND_MS;
}

export function holdSpeed(speedKmh: number, durationS: number): Leg {
  return createLeg(durationS, convertKmhToMps(speedKmh));
}

export function createActivitySample(
  elapsedS: number,
  activity: ActivitySample['activity'],
  confidence: ActivitySample['confidence'] = 'high',
): ActivitySample {
  return {
    type: 'activity',
    timestampMs: getTimestampMs(elapsedS),
    activity,
    confidence,
  };
}

/** Returns one fix per second. The fix between two legs has the lower of their speeds. */
export function buildFixes(legs: Leg[], startS = 0): LocationSample[] {
  return buildDrive(legs, { startMs: getTimestampMs(startS) }).samples.filter(
    sample => sample.type === 'location',
  );
}

export function addActivitySamples(
  fixes: LocationSample[],
  activitySamples = [createActivitySample(0, 'in_vehicle')],
): SensorSample[] {
  return [...activitySamples, ...fixes].sort(
    (a, b) => a.timestampMs - b.timestampMs,
  );
}

/** Without `activitySamples`, the samples start with an `in_vehicle` sample. */
export function buildSamples(
  legs: Leg[],
  activitySamples?: ActivitySample[],
): SensorSample[] {
  return addActivitySamples(buildFixes(legs), activitySamples);
}

/** Returns the samples up to and including `elapsedS`, and the rest. */
export function splitSamples(
  samples: SensorSample[],
  elapsedS: number,
): [SensorSample[], SensorSample[]] {
  const earlierSamples = samples.filter(
    sample => sample.timestampMs <= getTimestampMs(elapsedS),
  );
  return [earlierSamples, samples.slice(earlierSamples.length)];
}

export function createMonitoringSensor(
  clock = new FakeClock(SCENARIO_START_MS),
): FakeDriveSensor {
  const sensor = new FakeDriveSensor(clock);
  sensor.state.isMonitoringEnabled = true;
  return sensor;
}

export function getJournalSamples(sensor: FakeDriveSensor): SensorSample[] {
  return sensor.state.journal.flatMap(record => record.sample ?? []);
}

/** An open drive has no `endS` and no `endReason`. */
interface DetectedDrive {
  startMode: StartMode;
  startS: number;
  endS?: number;
  endReason?: EndReason;
}

/** Runs the detection reducer over the whole journal of `sensor`. */
export function detectJournalDrives(
  sensor: FakeDriveSensor,
  isAutoDetectEnabled = true,
): DetectedDrive[] {
  const { events } = reduceSamples(
    createDetectionState(),
    getJournalSamples(sensor),
    isAutoDetectEnabled,
    true,
  );
  const drives: DetectedDrive[] = [];
  for (const event of events) {
    if (event.type === 'drive_started') {
      const { startMode, startedAtMs } = event.drive;
      drives.push({ startMode, startS: getElapsedS(startedAtMs) });
    } else if (event.type === 'drive_ended') {
      Object.assign(drives.at(-1)!, {
        endS: getElapsedS(event.endedAtMs),
        endReason: event.endReason,
      });
    }
  }
  return drives;
}

/** Detects the drives in one capture of `samples`, whose heartbeats continue until `untilS`. */
export function detectDrives(
  samples: SensorSample[],
  untilS = 0,
): DetectedDrive[] {
  const sensor = createMonitoringSensor();
  sensor.emitSamples(samples);
  sensor.emitHeartbeatsUntil(getTimestampMs(untilS));
  return detectJournalDrives(sensor);
}
