import { t } from 'i18next';
import type { ColorName } from '../constants/theme';
import type { Formatters } from '../hooks/useFormatters';
import type { Quantity } from '../utils/quantityFormatters';

export type ScoreDimension = 'distance' | 'area' | 'count';

export type ScoreFormatters = Pick<
  Formatters,
  'formatArea' | 'formatDistance' | 'formatNumber'
>;

/** Formats a value in metres, in square metres or without a unit. */
export function formatScore(
  { formatArea, formatDistance, formatNumber }: ScoreFormatters,
  dimension: ScoreDimension,
  score: number,
): Quantity {
  if (dimension === 'count') {
    const value = formatNumber(score);
    return { value, unit: '', text: value };
  }
  return dimension === 'area' ? formatArea(score) : formatDistance(score);
}

export function formatCellCount(
  { formatNumber }: Pick<Formatters, 'formatNumber'>,
  cellCount: number,
): Pick<Quantity, 'value' | 'unit'> {
  return {
    value: formatNumber(cellCount),
    unit: t('cellUnit', { ns: 'clubs', count: cellCount }),
  };
}

const MEDAL_COLORS = ['gold', 'silver', 'bronze'] as const;

export const PODIUM_SIZE = MEDAL_COLORS.length;

/** Returns undefined unless `rank` is 1, 2 or 3. */
export function getMedalColor(rank: number | null): ColorName | undefined {
  return rank === null ? undefined : MEDAL_COLORS[rank - 1];
}

/** Returns "Rank 4", or "Not ranked yet" for null. */
export function formatRank(rank: number | null): string {
  return rank === null
    ? t('unranked', { ns: 'leaderboards' })
    : t('rank', { ns: 'leaderboards', rank });
}
