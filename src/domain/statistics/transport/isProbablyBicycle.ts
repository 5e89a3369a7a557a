import { convertKmhToMps, MINUTE_MS } from '../../../../common/units';
import type { ActivitySample } from '../../../shared/types/sensorSample';

// Phones also report cycling in cars on slow streets, so a faster ride needs more evidence.
const BICYCLE_PROFILES = [
  {
    maxTopSpeedMps: convertKmhToMps(36),
    minCyclingShare: 0.2,
    minCyclingMs: MINUTE_MS,
  },
  {
    maxTopSpeedMps: convertKmhToMps(70),
    minCyclingShare: 0.85,
    minCyclingMs: 15 * MINUTE_MS,
  },
];

/** Also matches e-bikes and e-scooters. An activity sample applies until the next one or until `endMs`. */
export function isProbablyBicycle(
  activitySamples: readonly ActivitySample[],
  endMs: number,
  topSpeedMps: number,
): boolean {
  const samples = activitySamples.filter(
    ({ activity }) => activity === 'cycling' || activity === 'in_vehicle',
  );
  let cyclingMs = 0;
  let totalMs = 0;
  samples.forEach((sample, index) => {
    const durationMs = Math.max(
      0,
      (samples[index + 1]?.timestampMs ?? endMs) - sample.timestampMs,
    );
    cyclingMs += sample.activity === 'cycling' ? durationMs : 0;
    totalMs += durationMs;
  });
  return BICYCLE_PROFILES.some(
    profile =>
      topSpeedMps <= profile.maxTopSpeedMps &&
      cyclingMs >= profile.minCyclingMs &&
      cyclingMs >= profile.minCyclingShare * totalMs,
  );
}
