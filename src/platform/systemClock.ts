import type { Clock } from '../shared/types/device';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getUtcOffsetMinutes: timestampMs =>
    -new Date(timestampMs).getTimezoneOffset(),
};
