import { applyMovingAverage } from '../../../shared/utils/applyMovingAverage';
import { clamp } from '../../../shared/utils/numbers';
import {
  ALTITUDE_SPACING_M,
  type ResampledAltitudes,
} from './resampleAltitudes';

const SMOOTHING_WINDOW_M = 300;
const SMOOTHING_RADIUS = SMOOTHING_WINDOW_M / ALTITUDE_SPACING_M / 2;

// Smoothing lowers hills as well as noise, so the noise limits how far it may move an altitude.
const CLEAN_NOISE_M = 0.6;
const CORRECTION_PER_NOISE = 5;
const MAX_CORRECTION_M = 5;

// A noisy receiver also drifts by several metres, too slowly for the smoothing to remove.
const HYSTERESIS_PER_NOISE = 16;
export const MIN_HYSTERESIS_M = 6;
const MAX_HYSTERESIS_M = 12;

function smoothAltitudes(
  altitudesM: readonly number[],
  noiseM: number,
): number[] {
  const maxCorrectionM = clamp(
    CORRECTION_PER_NOISE * (noiseM - CLEAN_NOISE_M),
    0,
    MAX_CORRECTION_M,
  );
  const meansM = applyMovingAverage(altitudesM, SMOOTHING_RADIUS);
  return altitudesM.map((altitudeM, index) =>
    clamp(
      meansM[index]!,
      altitudeM - maxCorrectionM,
      altitudeM + maxCorrectionM,
    ),
  );
}

/** Returns the signed height of each climb and descent. A reversal below `hysteresisM` ends neither. */
function findSlopeHeightsM(
  altitudesM: readonly number[],
  hysteresisM: number,
): number[] {
  const heightsM: number[] = [];
  let lowestM = Infinity;
  let highestM = -Infinity;
  let direction = 0;
  for (const altitudeM of altitudesM) {
    if (direction <= 0 && altitudeM - lowestM >= hysteresisM) {
      heightsM.push(direction * (highestM - lowestM));
      direction = 1;
      highestM = altitudeM;
    } else if (direction >= 0 && highestM - altitudeM >= hysteresisM) {
      heightsM.push(direction * (highestM - lowestM));
      direction = -1;
      lowestM = altitudeM;
    }
    lowestM = Math.min(lowestM, altitudeM);
    highestM = Math.max(highestM, altitudeM);
  }
  return direction === 0 ? [] : [...heightsM, direction * (highestM - lowestM)];
}

/** `noiseM` is the result of `measureAltitudeNoiseM`. */
export function computeGainAndLoss(
  runs: readonly ResampledAltitudes[],
  noiseM: number,
): {
  elevGainM: number;
  elevLossM: number;
} {
  const hysteresisM = clamp(
    HYSTERESIS_PER_NOISE * noiseM,
    MIN_HYSTERESIS_M,
    MAX_HYSTERESIS_M,
  );
  const heightsM = runs.flatMap(run =>
    findSlopeHeightsM(
      smoothAltitudes(run.relativeAltitudesM, noiseM),
      hysteresisM,
    ),
  );
  return {
    elevGainM: heightsM.reduce(
      (sumM, heightM) => sumM + Math.max(0, heightM),
      0,
    ),
    elevLossM: heightsM.reduce(
      (sumM, heightM) => sumM + Math.max(0, -heightM),
      0,
    ),
  };
}
