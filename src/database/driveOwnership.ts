// A drive with a `syncAccountId` belongs to that account for as long as the account exists.
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { drives } from './schema';

export async function listDriveAccountIds(
  database: Queryable,
): Promise<string[]> {
  const rows = await database
    .select({ accountId: drives.syncAccountId })
    .from(drives)
    .where(isNotNull(drives.syncAccountId))
    .groupBy(drives.syncAccountId);
  return rows.map(row => row.accountId!);
}

export async function skipPendingDrives(
  database: Queryable,
  accountId: string,
): Promise<void> {
  await database
    .update(drives)
    .set({ syncState: 'skipped' })
    .where(
      and(eq(drives.syncState, 'pending'), eq(drives.syncAccountId, accountId)),
    );
}

/** Makes the drives of a deleted account available to any account. */
export async function releaseAccountDrives(
  database: Queryable,
  accountId: string,
): Promise<void> {
  await database
    .update(drives)
    .set({
      syncState: 'skipped',
      syncAccountId: null,
      syncError: null,
      takenOverCellCount: null,
      privateCellCount: null,
    })
    .where(eq(drives.syncAccountId, accountId));
}
