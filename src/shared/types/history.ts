import type { Drive, DriveRoute } from './drive';
import type { DriveStatistics } from './driveStatistics';

/** Both days are inclusive local dates, as YYYY-MM-DD. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export interface LabeledDayRange extends DayRange {
  label: string;
}

export interface DriveEntry extends Drive {
  type: 'drive';
  /** The name of the start place, else its town. */
  startName: string | null;
  endName: string | null;
}

/** Its durations exclude the breaks between its drives. `day` is that of its first drive. */
export interface TripEntry
  extends
    DriveStatistics,
    Pick<
      DriveEntry,
      | 'id'
      | 'name'
      | 'startedAtMs'
      | 'endedAtMs'
      | 'utcOffsetMinutes'
      | 'day'
      | 'startPlace'
      | 'startName'
      | 'endName'
      | 'cellCount'
      | 'newCellCount'
      | 'thumbnail'
    > {
  type: 'trip';
  /** Oldest first. */
  drives: DriveEntry[];
}

/** What has one row, detail, replay and card. */
export type HistoryEntry = DriveEntry | TripEntry;

/** The routes of an entry's drives. No line joins one leg to the next. */
export interface EntryRoute extends Pick<
  DriveRoute,
  'cellIds' | 'newCellIds' | 'events' | 'elevationProfile'
> {
  legs: DriveRoute[];
}

export const SORT_ORDERS = ['newest', 'longest', 'mostClimb'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface SearchCriteria {
  text: string;
  dayRange?: DayRange;
  placeId?: string;
  sortOrder: SortOrder;
}
