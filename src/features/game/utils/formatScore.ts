import type { Formatters } from '../../../shared/hooks/useFormatters';
import type { Quantity } from '../../../shared/utils/quantityFormatters';

export type ScoreDimension = 'distance' | 'area' | 'count';

/** Formats a value in metres, in square metres or without a unit. */
export function formatScore(
  {
    formatArea,
    formatDistance,
    formatNumber,
  }: Pick<Formatters, 'formatArea' | 'formatDistance' | 'formatNumber'>,
  dimension: ScoreDimension,
  score: number,
): Quantity {
  if (dimension === 'count') {
    const value = formatNumber(score);
    return { value, unit: '', text: value };
  }
  return dimension === 'area' ? formatArea(score) : formatDistance(score);
}
