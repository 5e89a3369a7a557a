import { and, desc, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { FriendRelation } from '../../../common/api';
import { ADVISORY_LOCK_IDS, type Queryable } from '../database/connection';
import { declinedRequests, friendships, profiles } from '../database/schema';

export type StoredRelation = Exclude<FriendRelation, 'none'>;

/** Lower-case UUIDs compare as strings in the same order as in PostgreSQL. */
function orderPair(userId: string, otherUserId: string) {
  return userId < otherUserId
    ? { firstUserId: userId, secondUserId: otherUserId }
    : { firstUserId: otherUserId, secondUserId: userId };
}

function isPair(userId: string, otherUserId: string) {
  const { firstUserId, secondUserId } = orderPair(userId, otherUserId);
  return and(
    eq(friendships.firstUserId, firstUserId),
    eq(friendships.secondUserId, secondUserId),
  );
}

function involvesUser(userId: string) {
  return or(
    eq(friendships.firstUserId, userId),
    eq(friendships.secondUserId, userId),
  );
}

function selectOtherUserId(userId: string) {
  return sql<string>`CASE ${friendships.firstUserId}
    WHEN ${userId} THEN ${friendships.secondUserId} ELSE ${friendships.firstUserId}
  END`;
}

function selectRelation(userId: string) {
  return sql<StoredRelation>`CASE
    WHEN ${friendships.status} = 'accepted' THEN 'friend'
    WHEN ${friendships.requesterId} = ${userId} THEN 'outgoing'
    ELSE 'incoming'
  END`;
}

function hasRelation(userId: string, relations: StoredRelation[]) {
  return and(involvesUser(userId), inArray(selectRelation(userId), relations));
}

/** Serializes the requests, declines and blocks between two users until the transaction ends. */
export async function lockPair(
  transaction: Queryable,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const { firstUserId, secondUserId } = orderPair(userId, otherUserId);
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.userPair}, hashtext(${firstUserId + secondUserId}))`,
  );
}

/** Returns the user's relations to `otherUserIds`, by the other user's ID. */
export async function getRelations(
  database: Queryable,
  userId: string,
  otherUserIds: string[],
): Promise<Map<string, StoredRelation>> {
  const rows = await database
    .select({
      otherUserId: selectOtherUserId(userId),
      relation: selectRelation(userId),
    })
    .from(friendships)
    .where(or(sql`false`, ...otherUserIds.map(id => isPair(userId, id))));
  return new Map(rows.map(row => [row.otherUserId, row.relation]));
}

/** Returns the user and the user's friends: the drivers whom hiding does not conceal from them. */
export async function listKnownUserIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const friends = await database
    .select({ userId: selectOtherUserId(userId) })
    .from(friendships)
    .where(hasRelation(userId, ['friend']));
  return [userId, ...friends.map(friend => friend.userId)];
}

export function countRelations(
  database: Queryable,
  userId: string,
  relations: StoredRelation[],
): Promise<number> {
  return database.$count(friendships, hasRelation(userId, relations));
}

function selectRelatedProfiles(
  database: Queryable,
  userId: string,
  relations: StoredRelation[],
) {
  return database
    .select({ profile: profiles, relation: selectRelation(userId) })
    .from(friendships)
    .innerJoin(profiles, eq(profiles.userId, selectOtherUserId(userId)))
    .where(hasRelation(userId, relations));
}

export function listFriendsAndRecipients(database: Queryable, userId: string) {
  return selectRelatedProfiles(database, userId, [
    'friend',
    'outgoing',
  ]).orderBy(profiles.searchKey);
}

/** Returns the senders of the user's incoming requests, newest first. */
export function listRequesters(
  database: Queryable,
  userId: string,
  offset: number,
  maxCount: number,
) {
  return selectRelatedProfiles(database, userId, ['incoming'])
    .orderBy(desc(friendships.createdAt), friendships.requesterId)
    .offset(offset)
    .limit(maxCount);
}

/** Creates a request, or accepts the recipient's own request. Returns the resulting relation. */
export async function upsertFriendRequest(
  database: Queryable,
  requesterId: string,
  recipientId: string,
  now: Date,
): Promise<StoredRelation> {
  const isCrossing = ne(friendships.requesterId, requesterId);
  const [row] = await database
    .insert(friendships)
    .values({
      ...orderPair(requesterId, recipientId),
      requesterId,
      status: 'pending',
      createdAt: now,
    })
    .onConflictDoUpdate({
      target: [friendships.firstUserId, friendships.secondUserId],
      set: {
        status: sql`CASE WHEN ${isCrossing} THEN 'accepted' ELSE ${friendships.status} END`,
      },
    })
    .returning({ relation: selectRelation(requesterId) });
  return row!.relation;
}

/** Returns false if the users are not friends and `requesterId` sent no request. */
export async function markRequestAccepted(
  database: Queryable,
  userId: string,
  requesterId: string,
): Promise<boolean> {
  const { rowCount } = await database
    .update(friendships)
    .set({ status: 'accepted' })
    .where(
      and(isPair(userId, requesterId), ne(selectRelation(userId), 'outgoing')),
    );
  return rowCount === 1;
}

/** Does nothing unless `userId` has exactly `relation` to `otherUserId`. */
export async function deleteRelation(
  database: Queryable,
  userId: string,
  otherUserId: string,
  relation: StoredRelation,
): Promise<void> {
  await database
    .delete(friendships)
    .where(
      and(isPair(userId, otherUserId), eq(selectRelation(userId), relation)),
    );
}

export async function deleteAnyRelation(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await database.delete(friendships).where(isPair(userId, otherUserId));
}

export async function deleteUserRelations(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.delete(friendships).where(involvesUser(userId));
}

export async function upsertDeclinedRequest(
  database: Queryable,
  request: typeof declinedRequests.$inferInsert,
): Promise<void> {
  await database
    .insert(declinedRequests)
    .values(request)
    .onConflictDoUpdate({
      target: [declinedRequests.requesterId, declinedRequests.recipientId],
      set: { declinedAt: request.declinedAt },
    });
}

export async function findDeclineTime(
  database: Queryable,
  requesterId: string,
  recipientId: string,
): Promise<Date | null> {
  const [request] = await database
    .select()
    .from(declinedRequests)
    .where(
      and(
        eq(declinedRequests.requesterId, requesterId),
        eq(declinedRequests.recipientId, recipientId),
      ),
    );
  return request?.declinedAt ?? null;
}
