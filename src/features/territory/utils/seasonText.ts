import { t } from 'i18next';
import type { CityRanking, SeasonSummary } from '../../../../common/api';
import type { SeasonChanges } from '../../../domain/season/seasonChanges';

/** Returns "3rd" for a `rank` of 3. */
export function formatOrdinal(rank: number): string {
  return t('territory:season.rank', { count: rank, ordinal: true });
}

function formatGap(cellCount: number, { rival }: CityRanking): string {
  if (!rival) {
    return t('territory:strip.noRival');
  }
  const name = rival.isHidden
    ? t('territory:strip.hiddenRival')
    : rival.displayName;
  const lead = cellCount - rival.cellCount;
  if (lead === 0) {
    return t('territory:strip.tied', { name });
  }
  return t(`territory:strip.${lead > 0 ? 'ahead' : 'behind'}`, {
    count: Math.abs(lead),
    name,
  });
}

/** Returns the gap to the rival, or how to get a rank. Returns null if the rank is unknown. */
export function formatStanding({
  cellCount,
  cityRanking,
  lostCells,
}: SeasonSummary): string | null {
  if (cellCount === 0) {
    return t(`territory:strip.${lostCells?.cellCount ? 'allLost' : 'noCells'}`);
  }
  if (cityRanking === undefined) {
    return null;
  }
  return cityRanking
    ? formatGap(cellCount, cityRanking)
    : t('territory:strip.noCity');
}

function formatCellChanges({
  lostCellCount,
  wonCellCount,
}: SeasonChanges): string | null {
  if (lostCellCount > 0) {
    return t(`territory:changes.${wonCellCount > 0 ? 'lostAndWon' : 'lost'}`, {
      count: lostCellCount,
      wonCellCount,
    });
  }
  return wonCellCount > 0
    ? t('territory:changes.won', { count: wonCellCount })
    : null;
}

/** Returns a phrase such as "You lost 75 cells · 3rd → 7th". */
export function formatChanges(changes: SeasonChanges): string | null {
  const cellText = formatCellChanges(changes);
  if (!changes.rankChange) {
    return cellText;
  }
  const { previousRank, rank } = changes.rankChange;
  const summary =
    cellText ??
    t(`territory:changes.${rank < previousRank ? 'rankUp' : 'rankDown'}`);
  // No-break spaces keep the two ranks on one line.
  return `${summary} · ${formatOrdinal(previousRank)}\u00A0→\u00A0${formatOrdinal(rank)}`;
}
