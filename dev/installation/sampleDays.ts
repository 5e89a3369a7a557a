import type { Coordinate } from '../../common/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../common/units';
import { createRandom, type Random } from '../simulation/random';

export interface SampleDrive {
  name?: string;
  startMs: number;
  waypoints: Coordinate[];
}

/** Its random values depend only on the date, so each start of the server plans the same history. */
export interface SampleDay {
  /** Days since 1970-01-01. */
  dayNumber: number;
  random: Random;
  sampleStartMs(earliestHour: number, latestHour: number): number;
}

function createSampleDay(
  dayNumber: number,
  utcOffsetMinutes: number,
): SampleDay {
  const random = createRandom(dayNumber);
  const midnightMs = dayNumber * DAY_MS - utcOffsetMinutes * MINUTE_MS;
  return {
    dayNumber,
    random,
    sampleStartMs(earliestHour, latestHour) {
      const offsetMs = random.sampleUniform(earliestHour, latestHour) * HOUR_MS;
      return midnightMs + offsetMs - (offsetMs % SECOND_MS);
    },
  };
}

/** Returns the 365 days that end with the local date of `nowMs`, oldest first. */
export function listSampleDays(
  nowMs: number,
  utcOffsetMinutes: number,
): SampleDay[] {
  const todayNumber = Math.floor(
    (nowMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS,
  );
  return Array.from({ length: 365 }, (_, ageDays) =>
    createSampleDay(todayNumber - ageDays, utcOffsetMinutes),
  ).reverse();
}
