import type { Clock } from '../../src/shared/types/device';

/** A clock that advances only when told to. */
export class FakeClock implements Clock {
  constructor(
    public timeMs = Date.UTC(2027, 0, 8, 12),
    public utcOffsetMinutes = 0,
  ) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  advanceBy(durationMs: number): void {
    this.timeMs += durationMs;
  }

  /** Does nothing if `timeMs` is in the past. */
  advanceTo(timeMs: number): void {
    this.timeMs = Math.max(this.timeMs, timeMs);
  }
}
