import { systemClock } from '../../src/platform/systemClock';
import type { Clock } from '../../src/shared/types/device';

/** The system time, plus the time that accelerated playback has skipped. */
export class PreviewClock implements Clock {
  constructor(public offsetMs: number) {}

  getTimeMs(): number {
    return systemClock.getTimeMs() + this.offsetMs;
  }

  getUtcOffsetMinutes = systemClock.getUtcOffsetMinutes;
}
