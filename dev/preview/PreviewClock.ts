import type { Clock } from '../../src/shared/types/device';

/** The system time, plus the time that accelerated playback has skipped. */
export class PreviewClock implements Clock {
  constructor(public offsetMs: number) {}

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  getUtcOffsetMinutes(timestampMs: number): number {
    return -new Date(timestampMs).getTimezoneOffset();
  }
}
