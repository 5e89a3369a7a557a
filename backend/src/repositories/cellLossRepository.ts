import { sql } from 'drizzle-orm';
import { ADVISORY_LOCK_IDS, type Queryable } from '../database/connection';
import { cellLosses, type CellLoss } from '../database/schema';

/** Bounds the duration of one statement, and of the row locks that uploads may wait for. */
export const LOSS_BATCH_SIZE = 1000;

/** Stays true until the transaction that dequeues the losses has committed. */
export async function hasQueuedCellLosses(
  database: Queryable,
): Promise<boolean> {
  const { rowCount } = await database.execute(
    'SELECT FROM cell_losses LIMIT 1',
  );
  return rowCount === 1;
}

/** Removes up to LOSS_BATCH_SIZE rows. Other consumers wait until `transaction` ends, but uploads do not. */
export async function dequeueCellLosses(
  transaction: Queryable,
): Promise<CellLoss[]> {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.cellLosses})`,
  );
  return transaction
    .delete(cellLosses)
    .where(
      sql`ctid = ANY(ARRAY(SELECT ctid FROM cell_losses LIMIT ${LOSS_BATCH_SIZE}))`,
    )
    .returning();
}
