import type { RouteResponse } from '../../../common/api';
import { createDriverNotFoundError, createFieldError } from '../ApiError';
import { runUserTransaction } from '../database/transactions';
import {
  deleteBlock,
  insertBlock,
  listBlockedProfiles,
} from '../repositories/blockRepository';
import {
  deleteAnyRelation,
  lockPair,
} from '../repositories/friendshipRepository';
import { findProfile } from '../repositories/profileRepository';
import { toDriver, toHiddenDriver, toPage } from './responseMappers';
import type { ServiceContext } from './serviceContext';

const BLOCK_PAGE_SIZE = 50;

/** Also ends the friendship or the pending request between the two drivers. */
export async function blockDriver(
  context: ServiceContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw createFieldError('userId', `${blockedId} is the ID of the blocker`);
  }
  await runUserTransaction(context.database, blockerId, async transaction => {
    if (!(await findProfile(transaction, blockedId))) {
      throw createDriverNotFoundError(blockedId);
    }
    await lockPair(transaction, blockerId, blockedId);
    await deleteAnyRelation(transaction, blockerId, blockedId);
    await insertBlock(transaction, {
      blockerId,
      blockedId,
      createdAt: context.getCurrentTime(),
    });
  });
}

export function unblockDriver(
  context: ServiceContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return deleteBlock(context.database, blockerId, blockedId);
}

export async function listBlockedDrivers(
  { database }: ServiceContext,
  blockerId: string,
  offset: number,
): Promise<RouteResponse<'listBlockedDrivers'>> {
  const rows = await listBlockedProfiles(
    database,
    blockerId,
    offset,
    BLOCK_PAGE_SIZE + 1,
  );
  // Blocking in return must not reveal the current name of the driver who blocked first.
  const drivers = rows.map(({ profile, hasBlockedFirst }) =>
    hasBlockedFirst ? toHiddenDriver(profile.userId) : toDriver(profile),
  );
  return toPage(drivers, offset, BLOCK_PAGE_SIZE);
}
