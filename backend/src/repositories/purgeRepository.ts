import { lt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/connection';
import {
  accountDeletionTokens,
  appleNonces,
  areaScores,
  cellClaims,
  cellRollups,
  clubRemovals,
  declinedRequests,
  scores,
  sessions,
  signInTokens,
} from '../database/schema';
import { getMinLastDay } from './boards';

const BATCH_SIZE = 10_000;

/** Rows that no request reads any more. */
interface ObsoleteRows {
  table: PgTable;
  condition: SQL;
}

export function selectExpiredCredentials(now: Date): ObsoleteRows[] {
  return [sessions, signInTokens, appleNonces, accountDeletionTokens].map(
    table => ({
      table,
      condition: lte(table.expiresAt, now),
    }),
  );
}

export function selectDeclinedRequests(maxDeclinedAt: Date): ObsoleteRows {
  return {
    table: declinedRequests,
    condition: lte(declinedRequests.declinedAt, maxDeclinedAt),
  };
}

export function selectExpiredScores(now: Date): ObsoleteRows[] {
  return [scores, areaScores].map(table => ({
    table,
    condition: lt(table.lastDay, getMinLastDay(now.getTime())),
  }));
}

export function selectClosedSeasonRows(closedSeasonId: string): ObsoleteRows[] {
  return [cellClaims, cellRollups, clubRemovals].map(table => ({
    table,
    condition: lte(table.seasonId, closedSeasonId),
  }));
}

/** Deletes up to BATCH_SIZE rows without waiting for row locks. Returns whether more may remain. */
export async function deleteBatch(
  transaction: Queryable,
  { table, condition }: ObsoleteRows,
): Promise<boolean> {
  const { rowCount } = await transaction.execute(sql`
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))`);
  return rowCount === BATCH_SIZE;
}
