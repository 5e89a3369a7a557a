import dayjs from 'dayjs';
import { v5 as createNameBasedUuid } from 'uuid';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { createRandom } from '../../simulation/random';

export interface PlannedDrive {
  /** The same on each run, so that a drive is seeded only once. */
  id: string;
  /** Determines the route. */
  seed: number;
  endMs: number;
}

function createDriveId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

export function getLocalDay(timestampMs: number): string {
  return dayjs(timestampMs).format('YYYY-MM-DD');
}

/** Spreads `driveCount` drives over the season of `nowMs`, however little of it has passed. */
export function planSeasonDrives(
  firstSeed: number,
  driveCount: number,
  nowMs: number,
): PlannedDrive[] {
  const seasonId = getSeasonId(nowMs);
  const random = createRandom(firstSeed);
  return Array.from({ length: driveCount }, (_, index) => ({
    id: createDriveId(`${seasonId}/${index}`),
    seed: firstSeed + index,
    endMs: random.sampleUniform(getSeasonBounds(seasonId).startsAtMs, nowMs),
  }));
}

/** Plans one drive earlier on the local day of `nowMs`, within the current season. */
export function planDailyDrive(firstSeed: number, nowMs: number): PlannedDrive {
  const midnight = dayjs(nowMs).startOf('day');
  const earliestEndMs = Math.max(
    midnight.valueOf(),
    getSeasonBounds(getSeasonId(nowMs)).startsAtMs,
  );
  const seed = firstSeed + midnight.unix();
  return {
    id: createDriveId(`${getSeasonId(nowMs)}/${getLocalDay(nowMs)}`),
    seed,
    endMs: createRandom(seed).sampleUniform(earliestEndMs, nowMs),
  };
}
