import { splitRuns } from '../statistics/splitRuns';
import { computeJumpPenalty } from './computeJumpPenalty';
import { getElapsedS } from './fixGeometry';
import type { FixRun } from './fixRuns';

// Evidence is measured in metres driven with a position error of REFERENCE_ERROR_M.
const REFERENCE_ERROR_M = 5;
const EVIDENCE_UNIT_M = 100;
const SINGLE_POINT_EVIDENCE_M = 1;
const STATIONARY_EVIDENCE_M_PER_S = 1;
/** A false position does not become true by lasting. */
const MAX_STATIONARY_EVIDENCE_M = 180;
/** The first and the last run of a true drive contain a stop. */
const STOP_EVIDENCE_FACTOR = 4;

// Two runs confirm each other less, the longer the pause between them.
const MAX_SEPARATION_FACTOR = 2;
const SEPARATION_HALVING_PAUSE_S = 60;

export interface ScoredRun {
  run: FixRun;
  score: number;
  /** The cost of taking only one of this run and the preceding one as true. */
  separationPenalty: number;
}

function computeEvidenceM(run: FixRun): number {
  const movingEvidenceM =
    run.movingDistanceM * (run.stationaryS > 0 ? STOP_EVIDENCE_FACTOR : 1);
  const stationaryEvidenceM = Math.min(
    MAX_STATIONARY_EVIDENCE_M,
    STATIONARY_EVIDENCE_M_PER_S * run.stationaryS,
  );
  const accuracyFactor = Math.min(1, REFERENCE_ERROR_M / run.lowestErrorM);
  return (
    accuracyFactor *
    (SINGLE_POINT_EVIDENCE_M + movingEvidenceM + stationaryEvidenceM)
  );
}

/** Logarithmic, so two runs that agree outweigh a longer one between them. */
function convertToScore(evidenceM: number): number {
  return Math.log1p(evidenceM / EVIDENCE_UNIT_M);
}

/** Runs without a jump between them share one score, so pauses do not raise it. */
function scoreConsistentRuns(runs: readonly FixRun[]): ScoredRun[] {
  const totalEvidenceM = runs.reduce(
    (totalM, run) => totalM + computeEvidenceM(run),
    0,
  );
  let earlierEvidenceM = 0;
  return runs.map((run, index) => {
    const pauseS = getElapsedS(
      runs[index - 1]?.lastPoint ?? run.firstPoint,
      run.firstPoint,
    );
    const weakerSideScore = convertToScore(
      Math.min(earlierEvidenceM, totalEvidenceM - earlierEvidenceM),
    );
    const evidenceM = computeEvidenceM(run);
    earlierEvidenceM += evidenceM;
    return {
      run,
      score: (convertToScore(totalEvidenceM) * evidenceM) / totalEvidenceM,
      separationPenalty:
        (MAX_SEPARATION_FACTOR * weakerSideScore) /
        (1 + pauseS / SEPARATION_HALVING_PAUSE_S),
    };
  });
}

/** Scores the evidence that each of `runs` is true. */
export function scoreRuns(runs: readonly FixRun[]): ScoredRun[] {
  return splitRuns(
    runs,
    (previousRun, run) => computeJumpPenalty(previousRun, run) > 0,
  ).flatMap(scoreConsistentRuns);
}
