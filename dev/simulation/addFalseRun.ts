import { offsetCoordinate } from '../../common/geo';
import { SECOND_MS } from '../../common/units';
import type {
  LocationSample,
  SensorSample,
} from '../../src/shared/types/sensorSample';

const SPOOFED_SPEED_MPS = 16;

/**
 * `offset` follows the car at a distance, as reflected signals do. `moving` and `static` are
 * spoofed positions that claim full accuracy. `network` is the position of a Wi-Fi access point.
 */
export const FALSE_RUN_KINDS = [
  'offset',
  'moving',
  'static',
  'network',
] as const;

export interface FalseRun {
  kind: (typeof FALSE_RUN_KINDS)[number];
  startMs: number;
  durationS: number;
  /** The displacement of the run's first fix from the true position. */
  eastM: number;
  northM: number;
  /** The time without fixes on each side of the run. */
  signalLossS?: number;
}

function falsifyFix(
  fix: LocationSample,
  firstFix: LocationSample,
  { kind, eastM, northM }: FalseRun,
): LocationSample {
  const startPosition = offsetCoordinate(firstFix, eastM, northM);
  const elapsedS = (fix.timestampMs - firstFix.timestampMs) / SECOND_MS;
  switch (kind) {
    case 'offset':
      return { ...fix, ...offsetCoordinate(fix, eastM, northM), accuracyM: 20 };
    case 'moving':
      return {
        ...fix,
        ...offsetCoordinate(startPosition, SPOOFED_SPEED_MPS * elapsedS, 0),
        speedMps: SPOOFED_SPEED_MPS,
        headingDeg: 90,
      };
    case 'static':
      return { ...fix, ...startPosition, speedMps: 0, headingDeg: null };
    case 'network':
      return {
        ...fix,
        ...startPosition,
        speedMps: null,
        headingDeg: null,
        accuracyM: 40,
      };
  }
}

/** Replaces the fixes of `samples` during `run` by false ones. */
export function addFalseRun(
  samples: readonly SensorSample[],
  run: FalseRun,
): SensorSample[] {
  const { startMs, durationS, signalLossS = 0 } = run;
  const isFixWithin = (
    sample: SensorSample,
    marginS: number,
  ): sample is LocationSample => {
    const elapsedS = (sample.timestampMs - startMs) / SECOND_MS;
    return (
      sample.type === 'location' &&
      elapsedS >= -marginS &&
      elapsedS < durationS + marginS
    );
  };
  const firstFix = samples.find(sample => isFixWithin(sample, 0));
  return samples.flatMap((sample): SensorSample[] => {
    if (isFixWithin(sample, 0)) {
      return [falsifyFix(sample, firstFix!, run)];
    }
    return isFixWithin(sample, signalLossS) ? [] : [sample];
  });
}
