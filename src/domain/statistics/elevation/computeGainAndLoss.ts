import { applyMovingAverage } from '../../../shared/utils/applyMovingAverage';
import {
  ALTITUDE_SPACING_M,
  type ResampledAltitudes,
} from './resampleAltitudes';

const SMOOTHING_WINDOW_M = 300;
const SMOOTHING_RADIUS = SMOOTHING_WINDOW_M / ALTITUDE_SPACING_M / 2;
const HYSTERESIS_M = 12;

/** Returns the signed height of each climb and descent. A reversal below HYSTERESIS_M ends neither. */
function findSlopeHeightsM(altitudesM: readonly number[]): number[] {
  const heightsM: number[] = [];
  let lowestM = Infinity;
  let highestM = -Infinity;
  let direction = 0;
  for (const altitudeM of altitudesM) {
    if (direction <= 0 && altitudeM - lowestM >= HYSTERESIS_M) {
      heightsM.push(direction * (highestM - lowestM));
      direction = 1;
      highestM = altitudeM;
    } else if (direction >= 0 && highestM - altitudeM >= HYSTERESIS_M) {
      heightsM.push(direction * (highestM - lowestM));
      direction = -1;
      lowestM = altitudeM;
    }
    lowestM = Math.min(lowestM, altitudeM);
    highestM = Math.max(highestM, altitudeM);
  }
  return direction === 0 ? [] : [...heightsM, direction * (highestM - lowestM)];
}

export function computeGainAndLoss(runs: readonly ResampledAltitudes[]): {
  elevGainM: number;
  elevLossM: number;
} {
  const heightsM = runs.flatMap(run =>
    findSlopeHeightsM(
      applyMovingAverage(run.relativeAltitudesM, SMOOTHING_RADIUS),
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
