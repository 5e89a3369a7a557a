import { randomInt } from 'node:crypto';
import type { Database } from '../database/connection';
import {
  runExclusiveTransaction,
  runTransaction,
} from '../database/transactions';
import { lockClub, updateClubName } from '../repositories/clubRepository';
import { deleteUserRelations } from '../repositories/friendshipRepository';
import { updateSuspension } from '../repositories/moderationRepository';
import {
  findProfile,
  updateDisplayName,
} from '../repositories/profileRepository';
import {
  copyProfileToScores,
  deleteAreaScores,
} from '../repositories/scoreRepository';
import { releaseClubAndCells } from './accountDeletionService';
import { createClubNotFoundError } from './clubQueryService';

/** Nine random digits make a conflict with an existing name improbable. */
function generateName(prefix: string): string {
  return `${prefix} ${randomInt(1e8, 1e9)}`;
}

/** Returns the new display name. */
export async function resetDriverName(
  database: Database,
  userId: string,
): Promise<string> {
  const displayName = generateName('Driver');
  await updateDisplayName(database, userId, displayName);
  return displayName;
}

/** Returns the new name. */
export function resetClubName(
  database: Database,
  clubId: string,
): Promise<string> {
  return runTransaction(database, async transaction => {
    if (!(await lockClub(transaction, clubId))) {
      throw createClubNotFoundError(clubId);
    }
    const name = generateName('Club');
    await updateClubName(transaction, clubId, name);
    return name;
  });
}

/** Ends the driver's holdings, club membership and friendships. Drives, history and trophies remain. */
export function suspendDriver(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  return runExclusiveTransaction(database, async transaction => {
    await updateSuspension(transaction, userId, now);
    await releaseClubAndCells(transaction, userId);
    await deleteAreaScores(transaction, userId);
    await deleteUserRelations(transaction, userId);
    // The hidden scores of a driver without friends are on no other driver's board, and win no trophy.
    const profile = (await findProfile(transaction, userId))!;
    await copyProfileToScores(transaction, { ...profile, hidePublic: true });
  });
}

export function unsuspendDriver(
  database: Database,
  userId: string,
): Promise<void> {
  return runExclusiveTransaction(database, async transaction => {
    await updateSuspension(transaction, userId, null);
    const profile = (await findProfile(transaction, userId))!;
    await copyProfileToScores(transaction, profile);
  });
}
