import { cellToParent, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../../common/cells';
import {
  groupCellsByParent,
  selectRouteCellResolution,
} from '../../../domain/geometry/routeCells';
import type { Keyframe } from './keyframes';

/** A cell lights up at most this many keyframes late. Each sample costs a call to H3. */
const SAMPLE_INTERVAL = 3;

interface ReplayCell {
  cellId: string;
  /** Ascending from one cell to the next. */
  entryKeyframeIndex: number;
}

/** Samples track points, because a keyframe between two may cut the corner of a later cell. */
function sampleEntryIndexes(
  keyframes: readonly Keyframe[],
  resolution: number,
): Map<string, number> {
  const entryIndexes = new Map<string, number>();
  for (let index = 0; index < keyframes.length; index += SAMPLE_INTERVAL) {
    const { trackPoint, coordinate } = keyframes[index]!;
    const { latitude, longitude } = trackPoint ?? coordinate;
    const cellId = cellToParent(
      latLngToCell(latitude, longitude, CELL_RESOLUTION),
      resolution,
    );
    if (!entryIndexes.has(cellId)) {
      entryIndexes.set(cellId, index);
    }
  }
  return entryIndexes;
}

/**
 * Finds when the car enters each cell. `cellIds` are in the order of first entry, so a cell that
 * lies between two samples is entered no later than the one after it.
 */
export function findReplayCells(
  cellIds: readonly string[],
  keyframes: readonly Keyframe[],
): ReplayCell[] {
  const resolution = selectRouteCellResolution(cellIds.length);
  const sampledIndexes = sampleEntryIndexes(keyframes, resolution);
  let entryKeyframeIndex = keyframes.length - 1;
  return [...groupCellsByParent(cellIds, resolution).keys()]
    .reverse()
    .map(cellId => {
      entryKeyframeIndex = Math.min(
        entryKeyframeIndex,
        sampledIndexes.get(cellId) ?? Infinity,
      );
      return { cellId, entryKeyframeIndex };
    })
    .reverse();
}
