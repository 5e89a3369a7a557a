import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { blocks, profiles } from '../database/schema';
import { isAnyUser } from '../database/sqlFragments';

/** A subquery with the column `id`: the users whom `userId` has blocked or is blocked by. */
export function selectBlockedUserIds(userId: string): SQL {
  return sql`(
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
  )`;
}

/** Returns those of `otherUserIds` whom `userId` has blocked or is blocked by. */
export async function findBlockedUserIds(
  database: Queryable,
  userId: string,
  otherUserIds: string[],
): Promise<Set<string>> {
  const { rows } = await database.execute<{ id: string }>(sql`
    SELECT id FROM ${selectBlockedUserIds(userId)} AS blocked_users
    WHERE ${isAnyUser(sql`id`, otherUserIds)}`);
  return new Set(rows.map(row => row.id));
}

function isBlock(blockerId: string, blockedId: string) {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

export async function hasBlocked(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (await database.$count(blocks, isBlock(blockerId, blockedId))) > 0;
}

export async function insertBlock(
  database: Queryable,
  block: typeof blocks.$inferInsert,
): Promise<void> {
  await database.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.delete(blocks).where(isBlock(blockerId, blockedId));
}

/** Returns the drivers whom `blockerId` has blocked, newest first. */
export function listBlockedProfiles(
  database: Queryable,
  blockerId: string,
  offset: number,
  maxCount: number,
) {
  const hasBlockedFirst = sql<boolean>`EXISTS (
    SELECT FROM blocks AS reverse_block
    WHERE (reverse_block.blocker_id, reverse_block.blocked_id) = (blocks.blocked_id, blocks.blocker_id)
      AND reverse_block.created_at < blocks.created_at
  )`;
  return database
    .select({ profile: profiles, hasBlockedFirst })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.userId, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt), blocks.blockedId)
    .offset(offset)
    .limit(maxCount);
}
