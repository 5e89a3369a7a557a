import type { DriveResult, TrackPoint } from '../../shared/types/drive';
import type { DriveExtension } from './driveExtensionSchema';

/** A drive that was read from a file and is not stored yet. */
export interface ParsedDrive {
  drive: DriveExtension['drive'];
  trackPoints: TrackPoint[];
  /** What Hexmile exported with the drive. Null if it must be computed from `trackPoints`. */
  exportedResult:
    (Omit<DriveResult, 'route'> & { route: DriveExtension['route'] }) | null;
}

/** Why a track, or a drive within one, is not imported. */
export const SKIP_REASONS = [
  'duplicate',
  'untimed',
  'sparse',
  'tooShort',
  'inaccurate',
  'implausibleDate',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface ImportResult {
  driveCount: number;
  distanceM: number;
  newCellCount: number;
  skipCounts: Partial<Record<SkipReason, number>>;
  invalidPointCount: number;
  /** Null if `invalidPointCount` is 0. */
  firstInvalidLineNumber: number | null;
}

export interface TransferProgress {
  /** `reading` counts bytes. The other phases count drives. */
  phase: 'exporting' | 'reading' | 'storing';
  completedCount: number;
  totalCount: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}
