import type { Coordinate } from '../../../common/geo';

export const ZONE_SIZES = ['standard', 'wide', 'off'] as const;

export type ZoneSize = (typeof ZONE_SIZES)[number];

/** A position where drives start or end. Its position and its zones' centres never change. */
export interface Place extends Coordinate {
  id: string;
  name: string | null;
  townName: string | null;
  zoneSize: ZoneSize;
  standardZoneCenter: Coordinate;
  /** Drawn independently: two centres on one ray would reveal the position. */
  wideZoneCenter: Coordinate;
}

export interface ListedPlace extends Place {
  /** The number of arrivals or of departures, whichever is larger. */
  visitCount: number;
  /** The `day` of its latest drive, or null if it has none. */
  lastVisitDay: string | null;
}

/** Both are the same place if the drive returned to its start. */
export type DrivePlaces = [start: Place, end: Place];
