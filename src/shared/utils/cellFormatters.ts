import { t } from 'i18next';

interface CellCounts {
  cellCount: number;
  newCellCount: number;
}

/** Returns "5 new" or "all new", or null without a new cell. */
export function formatNewCells({
  cellCount,
  newCellCount,
}: CellCounts): string | null {
  if (newCellCount === 0) {
    return null;
  }
  return t(newCellCount === cellCount ? 'allCellsNew' : 'newCellCount', {
    count: newCellCount,
  });
}

/** Returns "16 cells", "16 cells, 5 new" or "16 cells, all new". */
export function formatDriveCells(counts: CellCounts): string {
  const cells = t('cellCount', { count: counts.cellCount });
  const newCells = formatNewCells(counts);
  return newCells ? `${cells}, ${newCells}` : cells;
}
