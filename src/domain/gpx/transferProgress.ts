import type { TransferOptions, TransferProgress } from './transferTypes';

/** Reading takes most of an import's time. */
const PERCENTAGE_RANGES = {
  exporting: { start: 0, end: 100 },
  reading: { start: 0, end: 75 },
  storing: { start: 75, end: 95 },
  mapping: { start: 95, end: 100 },
};

/** Throws if `signal` is aborted, so a transfer can be cancelled wherever it reports progress. */
export function reportProgress(
  { signal, onProgress }: TransferOptions,
  progress: TransferProgress,
): void {
  if (signal?.aborted) {
    throw new Error(`signal was aborted in phase ${progress.phase}`);
  }
  onProgress?.(progress);
}

/** Returns the completed part of the whole export or import, as an integer from 0 to 100. */
export function computePercentage({
  phase,
  completedCount,
  totalCount,
}: TransferProgress): number {
  const { start, end } = PERCENTAGE_RANGES[phase];
  return totalCount > 0
    ? Math.floor(start + ((end - start) * completedCount) / totalCount)
    : start;
}
