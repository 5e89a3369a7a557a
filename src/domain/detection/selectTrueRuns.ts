// Runs that contradict each other cannot all be true. The true ones are the sequence with the
// highest score: the evidence for each run, less a penalty for each unexplained jump between them.
import { computeJumpPenalty } from './computeJumpPenalty';
import type { FixRun } from './fixRuns';
import { scoreRuns, type ScoredRun } from './scoreRuns';

/** Keeps the time linear in the number of runs. */
const MAX_PREDECESSOR_COUNT = 20;

/** The sequence with the highest score among those that end with `run`. */
interface RunSequence {
  run: FixRun;
  previous: RunSequence | null;
  /** Includes the penalty for separating `run` from the next run. */
  score: number;
}

function selectHigherScore(a: RunSequence, b: RunSequence): RunSequence {
  return b.score > a.score ? b : a;
}

/** The last of `predecessors` ends with the run before `run`. */
function findBestSequence(
  predecessors: readonly RunSequence[],
  { run, score, separationPenalty }: ScoredRun,
  nextSeparationPenalty: number,
): RunSequence {
  const isolatedScore = score - separationPenalty - nextSeparationPenalty;
  return predecessors
    .map((previous, index) => {
      // Two adjacent runs are not separated, and the score of each includes the penalty for it.
      const refund =
        index === predecessors.length - 1 ? 2 * separationPenalty : 0;
      const jumpPenalty = computeJumpPenalty(previous.run, run);
      return {
        run,
        previous,
        score: previous.score + isolatedScore + refund - jumpPenalty,
      };
    })
    .reduce(selectHigherScore, { run, previous: null, score: isolatedScore });
}

/** Returns the elements of `runs` that are true, in their chronological order. */
export function selectTrueRuns(runs: readonly FixRun[]): FixRun[] {
  const scoredRuns = scoreRuns(runs);
  const sequences: RunSequence[] = [];
  let bestSequence: RunSequence | null = null;
  for (const [index, scoredRun] of scoredRuns.entries()) {
    const recentSequences = sequences.slice(-MAX_PREDECESSOR_COUNT);
    const sequence = findBestSequence(
      bestSequence ? [bestSequence, ...recentSequences] : [],
      scoredRun,
      scoredRuns[index + 1]?.separationPenalty ?? 0,
    );
    sequences.push(sequence);
    bestSequence = selectHigherScore(bestSequence ?? sequence, sequence);
  }
  const trueRuns: FixRun[] = [];
  for (let sequence = bestSequence; sequence; sequence = sequence.previous) {
    trueRuns.push(sequence.run);
  }
  return trueRuns.reverse();
}
