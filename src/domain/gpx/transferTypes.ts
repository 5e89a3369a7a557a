import type { DriveResult, TrackPoint } from '../../shared/types/drive';
import type { DriveExtension } from './extensionSchemas';
import type { ImportError } from './ImportError';

/** A drive that was read from a file and is not stored yet. */
export interface ParsedDrive extends Pick<DriveExtension, 'drive' | 'links'> {
  trackPoints: TrackPoint[];
  /** What Hexmile exported with the drive. Null if it must be computed from `trackPoints`. */
  exportedResult:
    (Omit<DriveResult, 'route'> & { route: DriveExtension['route'] }) | null;
  /** True if the file states that the track may not be a car's. */
  isOtherTransport: boolean;
  /** True if its track holds an earlier drive, so that the car's position is known. */
  followsDrive: boolean;
}

/** Why a track, or a part of one, is not imported. */
export const SKIP_REASONS = [
  'duplicate',
  'overlap',
  'notDriving',
  'untimed',
  'sparse',
  'tooShort',
  'inaccurate',
  'implausibleDate',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface RefusedFile extends Pick<ImportError, 'code' | 'lineNumber'> {
  fileName: string;
}

/** The points of one file that have no valid time or position. */
export interface InvalidPoints {
  fileName: string;
  pointCount: number;
  firstLineNumber: number;
}

export interface ImportResult {
  fileCount: number;
  /** Like the distances, it excludes the drives that await confirmation. */
  driveCount: number;
  distanceM: number;
  /** The length of the gaps in other apps' tracks. */
  gapDistanceM: number;
  unconfirmedDriveCount: number;
  newCellCount: number;
  skipCounts: Partial<Record<SkipReason, number>>;
  invalidPoints: InvalidPoints[];
  refusedFiles: RefusedFile[];
}

export interface TransferProgress {
  /** `reading` counts files, with fractions, and `mapping` pages of cells. The others count drives. */
  phase: 'exporting' | 'reading' | 'storing' | 'mapping';
  completedCount: number;
  totalCount: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}
