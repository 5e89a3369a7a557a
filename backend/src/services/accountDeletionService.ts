import type { Queryable } from '../database/connection';
import type { UserRow } from '../database/schema';
import { lockGameExclusively, runTransaction } from '../database/transactions';
import {
  deleteCellHistory,
  deletePurgedSeasonHistory,
} from '../repositories/cellHistoryRepository';
import { deleteUserClaims } from '../repositories/claimRepository';
import { findUserClubId } from '../repositories/clubMemberRepository';
import { deleteSignInTokens } from '../repositories/signInRepository';
import { deleteUser, isExistingUser } from '../repositories/userRepository';
import { adjustRollups } from '../repositories/viewportRepository';
import { endMembership } from './clubService';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

/** Ends the user's club membership and makes their cells unclaimed. Requires the exclusive game lock. */
export async function releaseClubAndCells(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const clubId = await findUserClubId(transaction, userId);
  if (clubId) {
    await endMembership(transaction, clubId, userId);
  }
  for (const { seasonId, cellIds } of await deleteUserClaims(
    transaction,
    userId,
  )) {
    await adjustRollups(transaction, seasonId, cellIds, -1);
  }
}

async function deleteAccountRows(
  transaction: Queryable,
  userId: string,
  currentSeasonId: string,
): Promise<UserRow | null> {
  // These are most of an old account's rows. Deleting them before the lock keeps other writes running.
  await deletePurgedSeasonHistory(transaction, userId, currentSeasonId);
  await lockGameExclusively(transaction);
  await releaseClubAndCells(transaction, userId);
  await deleteCellHistory(transaction, userId);
  const user = await deleteUser(transaction, userId);
  if (user?.email) {
    await deleteSignInTokens(transaction, user.email);
  }
  return user;
}

export async function deleteAccount(
  context: ServiceContext,
  userId: string,
): Promise<void> {
  const deletedUser = await runTransaction(context.database, transaction =>
    deleteAccountRows(transaction, userId, getCurrentSeasonId(context)),
  );

  if (deletedUser?.appleRefreshToken) {
    try {
      await context.appleClient?.revokeRefreshToken(
        deletedUser.appleRefreshToken,
      );
    } catch (error) {
      // The deletion stands: an outage at Apple must not keep a user's data on this server.
      context.logger.error(
        { err: error },
        'Revoking an Apple refresh token failed',
      );
    }
  }
}

export async function getAccountExistence(
  { database }: ServiceContext,
  userId: string,
): Promise<{ exists: boolean }> {
  return { exists: await isExistingUser(database, userId) };
}
