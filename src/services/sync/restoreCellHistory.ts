import { mergeRestoredCells } from '../../database/cellRepository';
import type { Database } from '../../database/createDatabase';
import type { ApiClient } from '../../shared/types/accountServices';

/** Adds every cell that the account has ever claimed to the all-time map. It is idempotent. */
export async function restoreCellHistory(
  database: Database,
  apiClient: ApiClient,
): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await apiClient.sendRequest('listCellHistory', {
      query: { cursor },
    });
    await mergeRestoredCells(
      database,
      page.cells.map(cell => ({
        cellId: cell.cellId,
        firstHeldAtMs: Date.parse(cell.firstHeldAt),
        lastClaimedAtMs: Date.parse(cell.lastClaimedAt),
      })),
    );
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
