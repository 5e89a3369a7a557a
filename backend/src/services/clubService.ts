import type { Club, ClubInput } from '../../../common/api';
import { ApiError } from '../ApiError';
import { requireCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import { isConstraintViolation } from '../database/databaseErrors';
import { CLUB_NAME_CONSTRAINT, type ClubRow } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import { assertNameIsAllowed } from '../moderation/nameFilter';
import {
  deleteMember,
  findUserClubId,
  insertMember,
  listMembers,
  upsertRemoval,
} from '../repositories/clubMemberRepository';
import {
  deleteClubRow,
  insertClub,
  lockClub,
  updateClubName,
  updateClubOwner,
} from '../repositories/clubRepository';
import { assertClubAdmits } from './clubAdmission';
import { createClubNotFoundError, getClub } from './clubQueryService';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

function createAlreadyInClubError(clubId: string): ApiError {
  return new ApiError(
    'already_in_club',
    `The driver is already a member of club ${clubId}`,
  );
}

function rethrowNameConflict(error: unknown, name: string): never {
  throw isConstraintViolation(error, CLUB_NAME_CONSTRAINT)
    ? new ApiError(
        'club_name_taken',
        `name "${name}" is already taken in this city`,
        {
          field: 'name',
        },
      )
    : error;
}

async function lockExistingClub(
  transaction: Queryable,
  clubId: string,
): Promise<ClubRow> {
  const club = await lockClub(transaction, clubId);
  if (!club) {
    throw createClubNotFoundError(clubId);
  }
  return club;
}

function runOwnerTransaction(
  context: ServiceContext,
  userId: string,
  clubId: string,
  operation: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  return runUserTransaction(context.database, userId, async transaction => {
    const club = await lockExistingClub(transaction, clubId);
    if (club.ownerId !== userId) {
      throw new ApiError(
        'not_club_owner',
        `The driver is not the owner of club ${clubId}`,
      );
    }
    await operation(transaction);
  });
}

/** Removes a member. The longest-standing member succeeds an owner, and an empty club is deleted. */
export async function endMembership(
  transaction: Queryable,
  clubId: string,
  memberId: string,
): Promise<void> {
  const club = await lockClub(transaction, clubId);
  await deleteMember(transaction, clubId, memberId);
  if (club?.ownerId !== memberId) {
    return;
  }
  const [successor] = await listMembers(transaction, clubId);
  if (successor) {
    await updateClubOwner(transaction, clubId, successor.profile.userId);
  } else {
    await deleteClubRow(transaction, clubId);
  }
}

export async function createClub(
  context: ServiceContext,
  userId: string,
  input: ClubInput,
): Promise<Club> {
  await assertNameIsAllowed('name', input.name);
  await requireCitySummary(input.cityId);
  const now = context.getCurrentTime();
  const createdClubId = await runUserTransaction(
    context.database,
    userId,
    async transaction => {
      const currentClubId = await findUserClubId(transaction, userId);
      if (currentClubId) {
        throw createAlreadyInClubError(currentClubId);
      }
      const clubId = await insertClub(transaction, {
        ...input,
        ownerId: userId,
        createdAt: now,
      }).catch(error => rethrowNameConflict(error, input.name));
      await insertMember(transaction, { clubId, userId, joinedAt: now });
      return clubId;
    },
  );
  return getClub(context, userId, createdClubId);
}

export async function joinClub(
  context: ServiceContext,
  userId: string,
  clubId: string,
): Promise<Club> {
  await runUserTransaction(context.database, userId, async transaction => {
    const club = await lockExistingClub(transaction, clubId);
    const currentClubId = await findUserClubId(transaction, userId);
    if (currentClubId === null) {
      const seasonId = getCurrentSeasonId(context);
      await assertClubAdmits(transaction, { club, userId, seasonId });
      await insertMember(transaction, {
        clubId,
        userId,
        joinedAt: context.getCurrentTime(),
      });
    } else if (currentClubId !== clubId) {
      throw createAlreadyInClubError(currentClubId);
    }
  });
  return getClub(context, userId, clubId);
}

export function leaveClub(
  context: ServiceContext,
  userId: string,
  clubId: string,
): Promise<void> {
  return runUserTransaction(context.database, userId, transaction =>
    endMembership(transaction, clubId, userId),
  );
}

export async function renameClub(
  context: ServiceContext,
  userId: string,
  clubId: string,
  name: string,
): Promise<Club> {
  await assertNameIsAllowed('name', name);
  await runOwnerTransaction(context, userId, clubId, transaction =>
    updateClubName(transaction, clubId, name).catch(error =>
      rethrowNameConflict(error, name),
    ),
  );
  return getClub(context, userId, clubId);
}

export function deleteClub(
  context: ServiceContext,
  userId: string,
  clubId: string,
): Promise<void> {
  return runOwnerTransaction(context, userId, clubId, transaction =>
    deleteClubRow(transaction, clubId),
  );
}

/** The removed member cannot rejoin before the next season. An owner who removes themselves only leaves. */
export function removeClubMember(
  context: ServiceContext,
  userId: string,
  clubId: string,
  memberId: string,
): Promise<void> {
  return runOwnerTransaction(context, userId, clubId, async transaction => {
    if ((await findUserClubId(transaction, memberId)) !== clubId) {
      return;
    }
    await endMembership(transaction, clubId, memberId);
    if (memberId !== userId) {
      const seasonId = getCurrentSeasonId(context);
      await upsertRemoval(transaction, { clubId, userId: memberId, seasonId });
    }
  });
}
