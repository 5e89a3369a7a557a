import type { ColorName } from '../../../shared/constants/theme';

const MEDAL_COLORS = ['gold', 'silver', 'bronze'] as const;

export const PODIUM_SIZE = MEDAL_COLORS.length;

/** Returns undefined unless `rank` is 1, 2 or 3. */
export function getMedalColor(rank: number | null): ColorName | undefined {
  return rank === null ? undefined : MEDAL_COLORS[rank - 1];
}
