import type { DayRange, HistoryEntry } from './history';

export const PERIOD_UNITS = ['week', 'month', 'year', 'allTime'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];
export type CalendarUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

export interface Period<Unit = PeriodUnit> extends DayRange {
  unit: Unit;
}

/** The part of the previous period that a period is compared with. */
export interface ComparisonRange extends DayRange {
  /** If set, drives that started after this local time are excluded. It includes the UTC offset. */
  maxLocalStartMs: number | null;
}

export interface DriveTotals {
  distanceM: number;
  durationS: number;
  driveCount: number;
  activeDayCount: number;
  newCellCount: number;
}

export interface ChartBar extends Period<CalendarUnit> {
  /** Null if no drive started in the bar's days. */
  distanceM: number | null;
}

/** The distance of each active day, keyed by YYYY-MM-DD. */
export type DistancesByDay = ReadonlyMap<string, number>;

/** None of them is a speed, which would reward speeding. */
export const RECORD_FIELDS = [
  'distanceM',
  'elevGainM',
  'maxAltM',
  'newCellCount',
] as const;

export type RecordField = (typeof RECORD_FIELDS)[number];

export interface DriveRecord {
  field: RecordField;
  value: number;
  drive: HistoryEntry;
}

export interface VisitedTown {
  cityId: string;
  name: string;
  /** The first counted drive that ever entered the town, and its `day`. */
  firstDriveId: string;
  firstVisitDay: string;
}

export interface PeriodStatistics {
  period: Period;
  totals: DriveTotals;
  bars: ChartBar[];
  /** Covers at most the last 12 months of `period`. */
  distancesByDay: DistancesByDay;
  records: DriveRecord[];
  /** Latest first visit first. */
  towns: VisitedTown[];
  comparison: { range: ComparisonRange; totals: DriveTotals } | null;
}
