import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { FriendRelation } from '../../../common/api';
import type { Queryable } from '../database/connection';
import { friendships, profiles } from '../database/schema';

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

/** Returns the user's relations by the other user's ID. */
export async function getRelations(
  database: Queryable,
  userId: string,
): Promise<Map<string, StoredRelation>> {
  const rows = await database
    .select({
      otherUserId: selectOtherUserId(userId),
      relation: selectRelation(userId),
    })
    .from(friendships)
    .where(involvesUser(userId));
  return new Map(rows.map(row => [row.otherUserId, row.relation]));
}

/** Returns the user and the user's friends: the drivers whom hiding does not conceal from them. */
export async function listKnownUserIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const relations = await getRelations(database, userId);
  return [
    userId,
    ...[...relations.keys()].filter(id => relations.get(id) === 'friend'),
  ];
}

export function listRelatedProfiles(database: Queryable, userId: string) {
  return database
    .select({ profile: profiles, relation: selectRelation(userId) })
    .from(friendships)
    .innerJoin(profiles, eq(profiles.userId, selectOtherUserId(userId)))
    .where(involvesUser(userId))
    .orderBy(profiles.searchKey);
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
