import dayjs from 'dayjs';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { createRandom } from '../../simulation/random';

export interface PlannedDrive {
  /** Determines the drive ID, so that planning the same key again uploads nothing new. */
  key: string;
  /** Determines the route. */
  seed: number;
  endMs: number;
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
    key: `${seasonId}/${index}`,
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
    key: `${getSeasonId(nowMs)}/${getLocalDay(nowMs)}`,
    seed,
    endMs: createRandom(seed).sampleUniform(earliestEndMs, nowMs),
  };
}
