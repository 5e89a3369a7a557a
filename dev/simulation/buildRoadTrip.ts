import { buildDrive, type BuildDriveOptions } from './buildDrive';
import { driveCurve, driveStraight, standStill, type Leg } from './legs';
import type { SimulatedDrive } from './simulatedDrive';

const SPEED_KMH = 100;
const MINUTES_BETWEEN_STOPS = 45;

/** Sums waves of unrelated periods, so that the road bends at every scale. */
function computeHeadingDeg(minuteIndex: number): number {
  return (
    14 * Math.sin(minuteIndex * 1.3) +
    16 * Math.sin(minuteIndex / 1.9) +
    30 * Math.sin(minuteIndex / 6) +
    45 * Math.sin(minuteIndex / 37)
  );
}

/** Builds a winding, hilly drive at 100 km/h with occasional stops. */
export function buildRoadTrip(
  durationMinutes: number,
  options?: BuildDriveOptions,
): SimulatedDrive {
  const legs: Leg[] = [];
  for (let minuteIndex = 1; minuteIndex <= durationMinutes; minuteIndex++) {
    if (minuteIndex % MINUTES_BETWEEN_STOPS === 0) {
      legs.push(standStill({ durationS: 60 }));
      continue;
    }
    legs.push(
      driveStraight({
        distanceM: 1250,
        speedKmh: SPEED_KMH,
        gradePct:
          0.4 * Math.sin(minuteIndex / 5) +
          0.4 * Math.sin(minuteIndex / 13) +
          0.2 * Math.sin(minuteIndex / 60),
      }),
      driveCurve({
        angleDeg:
          computeHeadingDeg(minuteIndex) - computeHeadingDeg(minuteIndex - 1),
        speedKmh: SPEED_KMH,
        durationS: 15,
      }),
    );
  }
  return buildDrive(legs, options);
}
