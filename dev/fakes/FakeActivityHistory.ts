import { MINUTE_MS, SECOND_MS } from '../../common/units';
import type { ActivitySample } from '../../src/shared/types/sensorSample';

const HISTORY_DURATION_MS = 10 * MINUTE_MS;
const MIN_WALK_DURATION_MS = 30 * SECOND_MS;

function isConfident(
  sample: ActivitySample | undefined,
  activity: ActivitySample['activity'],
): boolean {
  return sample?.activity === activity && sample.confidence === 'high';
}

/** The changes of activity that the system recognizes, also while the app is not running. */
export class FakeActivityHistory {
  private readonly changes: ActivitySample[] = [];

  get isInVehicle(): boolean {
    return isConfident(this.latestActivity, 'in_vehicle');
  }

  private get latestActivity(): ActivitySample | undefined {
    return this.changes.findLast(({ activity }) => activity !== 'unknown');
  }

  addSample(sample: ActivitySample): void {
    const previous = this.changes.at(-1);
    if (
      previous?.activity !== sample.activity ||
      previous.confidence !== sample.confidence
    ) {
      this.changes.push(sample);
    }
  }

  /** Returns true if Android would report `sample` as the start of a walk or a ride. */
  isTransition(sample: ActivitySample): boolean {
    const previous = this.changes.findLast(
      ({ activity, confidence }) =>
        activity !== 'unknown' && confidence === 'high',
    );
    return (
      (isConfident(sample, 'in_vehicle') || isConfident(sample, 'walking')) &&
      sample.activity !== previous?.activity
    );
  }

  /** Returns the first sample of the last walk that lies between `sinceMs` and `untilMs`. */
  findLastWalk(sinceMs: number, untilMs: number): ActivitySample | undefined {
    return this.changes.findLast((sample, index) => {
      const endMs = this.changes[index + 1]?.timestampMs ?? untilMs;
      return (
        isConfident(sample, 'walking') &&
        endMs > sinceMs &&
        endMs - sample.timestampMs >= MIN_WALK_DURATION_MS
      );
    });
  }

  /** Returns what iOS journals at the start of a capture: the last walk and the latest activity. */
  listStartSamples(timestampMs: number): ActivitySample[] {
    const { latestActivity } = this;
    return [
      this.findLastWalk(timestampMs - HISTORY_DURATION_MS, timestampMs),
      latestActivity && { ...latestActivity, timestampMs },
    ].filter(sample => sample !== undefined);
  }
}
