import { runExclusiveTransaction } from '../database/transactions';
import { deleteCellHistory } from '../repositories/cellHistoryRepository';
import { deleteUserClaims } from '../repositories/claimRepository';
import { findUserClubId } from '../repositories/clubMemberRepository';
import { deleteSignInTokens } from '../repositories/signInRepository';
import { deleteUser } from '../repositories/userRepository';
import { adjustRollups } from '../repositories/viewportRepository';
import { endMembership } from './clubService';
import type { ServiceContext } from './serviceContext';

export async function deleteAccount(
  context: ServiceContext,
  userId: string,
): Promise<void> {
  const deletedUser = await runExclusiveTransaction(
    context.database,
    async transaction => {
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
      await deleteCellHistory(transaction, userId);
      const user = await deleteUser(transaction, userId);
      if (user?.email) {
        await deleteSignInTokens(transaction, user.email);
      }
      return user;
    },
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
