import { RADIANS_PER_DEGREE } from '../../common/geo';
import type {
  MotionSample,
  Vector3,
} from '../../src/shared/types/sensorSample';
import type { Random } from './random';
import type { VehicleState } from './trajectory';

// Standard deviations.
const POSITION_NOISE_M = 1.8;
const ALTITUDE_NOISE_M = 1.2;
const SPEED_NOISE_MPS = 0.08;
const HEADING_NOISE_RAD = RADIANS_PER_DEGREE;
const VIBRATION_MPS2 = 0.2;
const ROTATION_NOISE_RAD_S = 0.01;

/** The correlation between the position errors of consecutive fixes. */
const DRIFT_CORRELATION = 0.98;

/** Returns a sampler of a first-order Gauss-Markov process. */
function createDriftSampler(
  standardDeviation: number,
  random: Random,
): () => number {
  const stepDeviation =
    standardDeviation * Math.sqrt(1 - DRIFT_CORRELATION ** 2);
  let error = random.sampleNormal(standardDeviation);
  return () => {
    error = error * DRIFT_CORRELATION + random.sampleNormal(stepDeviation);
    return error;
  };
}

export function addGpsNoise(
  states: readonly VehicleState[],
  random: Random,
): VehicleState[] {
  const sampleEastErrorM = createDriftSampler(POSITION_NOISE_M, random);
  const sampleNorthErrorM = createDriftSampler(POSITION_NOISE_M, random);
  const sampleUpErrorM = createDriftSampler(ALTITUDE_NOISE_M, random);
  return states.map(state => ({
    ...state,
    eastM: state.eastM + sampleEastErrorM(),
    northM: state.northM + sampleNorthErrorM(),
    upM: state.upM + sampleUpErrorM(),
    speedMps:
      state.speedMps === 0
        ? 0
        : Math.abs(state.speedMps + random.sampleNormal(SPEED_NOISE_MPS)),
    headingRad: state.headingRad + random.sampleNormal(HEADING_NOISE_RAD),
  }));
}

export function addVibration(
  samples: readonly MotionSample[],
  random: Random,
): MotionSample[] {
  const addNoise = (vector: Vector3, standardDeviation: number): Vector3 => [
    vector[0] + random.sampleNormal(standardDeviation),
    vector[1] + random.sampleNormal(standardDeviation),
    vector[2] + random.sampleNormal(standardDeviation),
  ];
  return samples.map(sample => ({
    ...sample,
    accelerationMps2: addNoise(sample.accelerationMps2, VIBRATION_MPS2),
    rotationRateRadS: addNoise(sample.rotationRateRadS, ROTATION_NOISE_RAD_S),
  }));
}
