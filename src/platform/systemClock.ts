import type { Clock } from '../shared/types/device';
import NativeAppEnvironment from './specs/NativeAppEnvironment';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Hermes caches the offset that `Date` reports until the process restarts.
  getUtcOffsetMinutes: timestampMs =>
    NativeAppEnvironment.getUtcOffsetMinutes(timestampMs),
};
