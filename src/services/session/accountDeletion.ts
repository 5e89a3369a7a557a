import {
  listDriveAccountIds,
  releaseAccountDrives,
} from '../../database/driveOwnership';
import { invalidateLocalQueries } from '../../shared/utils/queryClient';
import {
  confirmSuccess,
  hasErrorCode,
  isOutcomeUnknown,
} from '../api/ApiError';
import type { SessionContext } from './sessionContext';
import type { DeletionOrigin } from './SessionStorage';

async function isAccountDeleted({ apiClient }: SessionContext, userId: string) {
  const { exists } = await apiClient.sendRequest('getAccountExistence', {
    params: { userId },
  });
  return !exists;
}

async function removeAccount(
  { database, queryClient, sessionStorage }: SessionContext,
  accountId: string,
  origin: DeletionOrigin,
) {
  // The session ends first, so that no further drive is assigned to the account.
  await sessionStorage.storeDeletion(accountId, origin);
  await releaseAccountDrives(database, accountId);
  await invalidateLocalQueries(queryClient);
}

export async function deleteAccount(
  context: SessionContext,
  accountId: string,
): Promise<void> {
  try {
    await context.apiClient.sendRequest('deleteAccount', {}, { accountId });
  } catch (error) {
    // The token is also rejected if an earlier attempt deleted the account.
    if (!isOutcomeUnknown(error) && !hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
    await confirmSuccess(error, () => isAccountDeleted(context, accountId));
  }
  await removeAccount(context, accountId, 'requested');
}

/** Checks the accounts that this phone refers to and has no valid session for. */
export async function removeDeletedAccounts(
  context: SessionContext,
): Promise<void> {
  const { account, isExpired } = context.sessionStore.getState();
  if (!account) {
    return;
  }
  const driveAccountIds = await listDriveAccountIds(context.database);
  const otherIds = driveAccountIds.filter(id => id !== account.id);
  for (const accountId of isExpired ? [account.id, ...otherIds] : otherIds) {
    if (await isAccountDeleted(context, accountId)) {
      await removeAccount(context, accountId, 'discovered');
    }
  }
}
