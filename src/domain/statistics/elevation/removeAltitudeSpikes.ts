import { splitRuns } from '../splitRuns';
import type { FilteredAltitude } from './filterAltitudes';

const MAX_SPIKE_DISTANCE_M = 300;

/** Removes the spikes that outlast the median: the altitudes within a short group of steep steps. */
export function removeAltitudeSpikes(
  run: readonly FilteredAltitude[],
): FilteredAltitude[] {
  const exceedsSpikeDistance = (fromIndex: number, toIndex: number) =>
    run[toIndex]!.distanceM - run[fromIndex]!.distanceM > MAX_SPIKE_DISTANCE_M;
  const stepIndexes = [...run.keys()].filter(
    index => run[index]!.followsSteepStep,
  );
  const spikeFlags = Array<boolean>(run.length).fill(false);
  for (const group of splitRuns(stepIndexes, exceedsSpikeDistance)) {
    const startIndex = group[0]!;
    const endIndex = group.at(-1)!;
    if (!exceedsSpikeDistance(startIndex, endIndex)) {
      spikeFlags.fill(true, startIndex, endIndex);
    }
  }
  return run.filter((_, index) => !spikeFlags[index]);
}
