import type { ColorName } from '../constants/theme';

export type ComparisonSide = 'own' | 'rival';

export type ComparisonValues = Record<ComparisonSide, number>;

export const SIDE_COLORS = {
  own: 'ownCellColor',
  rival: 'otherCellColor',
} as const satisfies Record<ComparisonSide, ColorName>;

/** Returns null for a tie. */
export function getLeadingSide({
  own,
  rival,
}: ComparisonValues): ComparisonSide | null {
  if (own === rival) {
    return null;
  }
  return own > rival ? 'own' : 'rival';
}
