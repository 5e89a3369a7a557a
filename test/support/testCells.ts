import { gridDisk, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../common/cells';
import type { Coordinate } from '../../common/geo';
import { claimCells } from '../../src/database/cellRepository';
import type { Database } from '../../src/database/createDatabase';

export { getCellCenter } from '../../src/domain/geometry/cellBounds';

export function getCellId({ latitude, longitude }: Coordinate): string {
  return latLngToCell(latitude, longitude, CELL_RESOLUTION);
}

/** Returns the `cellCount` cells nearest to `center`, from the centre outwards. */
export function createCellDisk(
  center: Coordinate,
  cellCount: number,
): string[] {
  const ringCount = Math.ceil(Math.sqrt(cellCount / 3));
  return gridDisk(getCellId(center), ringCount).slice(0, cellCount);
}

/** Adds cells to the all-time map, as a drive that was since deleted would have. */
export async function storeCells(
  database: Database,
  cellIds: string[],
  heldAtMs = 0,
  driveCount = 1,
): Promise<void> {
  const cells = cellIds.map(cellId => ({
    cellId,
    firstHeldAtMs: heldAtMs,
    lastClaimedAtMs: heldAtMs,
    driveCount,
  }));
  await database.runTransaction(transaction => claimCells(transaction, cells));
}

/** Adds cells to the all-time map, as a download of an account's history would have. */
export function storeRestoredCells(
  database: Database,
  cellIds: string[],
  heldAtMs = 0,
): Promise<void> {
  return storeCells(database, cellIds, heldAtMs, 0);
}
