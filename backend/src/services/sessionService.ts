import type { SignInResult } from '../../../common/api';
import { DAY_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import type { Queryable } from '../database/connection';
import { findProfile } from '../repositories/profileRepository';
import {
  deleteSession,
  findSession,
  insertSession,
  updateSessionExpiry,
  type Session,
} from '../repositories/sessionRepository';
import { upsertUser, type UserIdentity } from '../repositories/userRepository';
import { toAccount } from './responseMappers';
import { getExpiryTime, type ServiceContext } from './serviceContext';
import { generateToken, hashToken } from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

/** Limits the writes that extend a session's expiry to one per interval. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

/** Signs in the user with the already verified `identity`. */
export async function createSession(
  context: ServiceContext,
  transaction: Queryable,
  identity: UserIdentity,
): Promise<SignInResult> {
  const { id: userId, email } = await upsertUser(
    transaction,
    identity,
    context.getCurrentTime(),
  );
  const sessionToken = generateToken();
  await insertSession(transaction, {
    tokenHash: hashToken(sessionToken),
    userId,
    expiresAt: getExpiryTime(context, SESSION_IDLE_TIMEOUT_MS),
  });
  const profile = await findProfile(transaction, userId);
  return { sessionToken, account: await toAccount({ userId, email, profile }) };
}

export async function authenticateSession(
  context: ServiceContext,
  sessionToken: string,
): Promise<Session> {
  const { database } = context;
  const session = await findSession(
    database,
    hashToken(sessionToken),
    context.getCurrentTime(),
  );
  if (!session) {
    throw new ApiError(
      'unauthorized',
      'The session token is unknown or expired',
    );
  }
  const expiresAt = getExpiryTime(context, SESSION_IDLE_TIMEOUT_MS);
  if (
    expiresAt.getTime() - session.expiresAt.getTime() >
    SESSION_RENEWAL_INTERVAL_MS
  ) {
    await updateSessionExpiry(database, session.tokenHash, expiresAt);
  }
  return session;
}

export function revokeSession(
  context: ServiceContext,
  session: Session,
): Promise<void> {
  return deleteSession(context.database, session.tokenHash);
}
