import { getSeasonId } from '../../../common/seasons';
import { getLocalCell } from '../../database/cellQueries';
import type { LocalCell } from '../../database/cellRepository';
import type { Queryable } from '../../database/createDatabase';
import { hasSeasonClaim } from '../../database/transferQueries';

interface CellHistory extends LocalCell {
  /** The season of the last claim. Null if that drive was imported, or was deleted and may have been. */
  seasonId: string | null;
}

export async function readCellHistory(
  database: Queryable,
  cellId: string,
): Promise<CellHistory | null> {
  const cell = await getLocalCell(database, cellId);
  if (!cell) {
    return null;
  }
  const hasSeason = await hasSeasonClaim(database, cellId);
  return {
    ...cell,
    seasonId: hasSeason ? getSeasonId(cell.lastClaimedAtMs) : null,
  };
}
