import { Mutex } from 'async-mutex';
import type { RouteResponse } from '../../../common/api';
import { countLocalCells } from '../../database/cellQueries';
import {
  mergeRestoredCells,
  removeRestoredCells,
  replaceRestoredCells,
} from '../../database/cellRepository';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  createCellHistoryStore,
  type CellHistoryState,
} from '../../store/cellHistoryStore';
import type { PersistedStore } from '../../store/persistedStore';
import type { SyncDependencies } from './uploadDrive';

const NO_DOWNLOAD = { version: null, partialDownload: null };

/** Keeps the history of the signed-in account, and of no other, on the all-time map. */
export class CellHistoryMirror {
  private readonly store: PersistedStore<CellHistoryState>;
  /** Not held during a request, so that a sign-out never waits for the network. */
  private readonly writeMutex = new Mutex();

  constructor(private readonly dependencies: SyncDependencies) {
    this.store = createCellHistoryStore(dependencies.keyValueStore);
  }

  loadState(): Promise<void> {
    return this.store.loadState();
  }

  /** A new database can replace a damaged one, which leaves the stored version without its cells. */
  resetVersionIfMapIsEmpty(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const { accountId } = this.store.getState();
      if (
        accountId !== null &&
        (await countLocalCells(this.dependencies.database)) === 0
      ) {
        await this.store.saveState(NO_DOWNLOAD);
      }
    });
  }

  /** Removes the downloaded cells unless they belong to the current account. */
  removeOtherAccountCells(): Promise<void> {
    const { database, queryClient, session } = this.dependencies;
    return this.writeMutex.runExclusive(async () => {
      const accountId = session.getAccountId();
      const state = this.store.getState();
      if (state.isAccountKnown && state.accountId === accountId) {
        return;
      }
      // A signed-in driver keeps cells of unknown origin until the first download replaces them.
      if (state.accountId !== null || accountId === null) {
        await this.store.saveState(NO_DOWNLOAD);
        await removeRestoredCells(database);
        invalidateLocalQueries(queryClient);
      }
      await this.store.saveState({ isAccountKnown: true, accountId });
    });
  }

  /** Downloads the changes since the last download. Calls must not overlap. */
  async downloadCells(): Promise<void> {
    const { apiClient, queryClient } = this.dependencies;
    await this.removeOtherAccountCells();
    const { accountId } = this.store.getState();
    if (accountId === null) {
      return;
    }
    let hasChanges = false;
    try {
      do {
        const state = this.store.getState();
        const query = {
          cursor: state.partialDownload?.cursor,
          sinceVersion: state.version ?? undefined,
        };
        const page = await apiClient.sendRequest(
          'listCellHistory',
          { query },
          { accountId },
        );
        hasChanges ||= state.version === null || page.cells.length > 0;
        await this.writeMutex.runExclusive(() => this.storePage(page, state));
      } while (this.store.getState().partialDownload);
    } finally {
      if (hasChanges) {
        await invalidateLocalQueries(queryClient);
      }
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.writeMutex.waitForUnlock();
  }

  private async storePage(
    page: RouteResponse<'listCellHistory'>,
    requestState: CellHistoryState,
  ): Promise<void> {
    // The account signed out during the request.
    if (this.store.getState() !== requestState) {
      return;
    }
    const { database } = this.dependencies;
    const { partialDownload } = requestState;
    const cells = page.cells.map(cell => ({
      cellId: cell.cellId,
      firstHeldAtMs: Date.parse(cell.firstHeldAt),
      lastClaimedAtMs: Date.parse(cell.lastClaimedAt),
    }));
    if (requestState.version === null) {
      await replaceRestoredCells(database, cells, {
        afterCellId: partialDownload?.cursor ?? null,
        lastCellId: page.nextCursor,
      });
    } else {
      await mergeRestoredCells(database, cells);
    }
    const version = partialDownload?.version ?? page.version;
    await this.store.saveState(
      page.nextCursor === null
        ? { version, partialDownload: null }
        : { partialDownload: { cursor: page.nextCursor, version } },
    );
  }
}
