import type { Queryable } from '../../database/createDatabase';
import { getDriveCells, listRecentDrives } from '../../database/driveQueries';
import type { KeyValueStore } from '../../shared/types/storage';

/** The new cells that the home map has not highlighted yet. */
interface UnseenCells {
  /** In the order in which they were driven. */
  cellIds: string[];
  /** The `startedAtMs` of the latest drive that added one of them. */
  latestStartedAtMs: number;
}

const STORAGE_KEY = 'lastHighlightedDriveStartMs';
/** Limits the work per render after an import or several very long drives. */
const MAX_CELL_COUNT = 5000;

/** Returns null if no drive has added a cell since the last `markCellsSeen`. */
export async function readUnseenCells(
  database: Queryable,
  keyValueStore: KeyValueStore,
): Promise<UnseenCells | null> {
  const seenUntilMs = Number(await keyValueStore.getItem(STORAGE_KEY)) || 0;
  const drives = (await listRecentDrives(database))
    .filter(drive => drive.startedAtMs > seenUntilMs && drive.newCellCount > 0)
    .reverse();
  const latestDrive = drives.at(-1);
  if (!latestDrive) {
    return null;
  }
  const driveCells = await Promise.all(
    drives.map(drive => getDriveCells(database, drive.id)),
  );
  return {
    cellIds: driveCells
      .flatMap(cells => cells?.newCellIds ?? [])
      .slice(-MAX_CELL_COUNT),
    latestStartedAtMs: latestDrive.startedAtMs,
  };
}

export function markCellsSeen(
  keyValueStore: KeyValueStore,
  { latestStartedAtMs }: UnseenCells,
): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, String(latestStartedAtMs));
}
