import type { Language } from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import { runSharedTransaction } from '../database/transactions';
import {
  countUnexpiredTokens,
  findTokenUserId,
  insertDeletionToken,
  lockUserByEmail,
  revokeDeletionToken,
} from '../repositories/deletionTokenRepository';
import { CONFIRMATION_PAGE_NAME } from '../templates/deletionPages';
import { renderLinkMail } from '../templates/layout';
import {
  DELETION_LINK_LIFETIME_MINUTES,
  DELETION_TEXT,
} from '../templates/text/deletionText';
import { deleteAccount } from './accountDeletionService';
import { getExpiryTime, type ServiceContext } from './serviceContext';
import { generateToken, hashToken } from './tokens';

/** Limits the mails that strangers can cause one account to receive, across all instances. */
export const MAX_UNEXPIRED_DELETION_LINKS = 3;

/** Returns null if `email` has no account, or too many unexpired tokens. */
function issueDeletionToken(
  context: ServiceContext,
  email: string,
): Promise<string | null> {
  return runSharedTransaction(context.database, async transaction => {
    const userId = await lockUserByEmail(transaction, email);
    if (!userId) {
      return null;
    }
    const tokenCount = await countUnexpiredTokens(
      transaction,
      userId,
      context.getCurrentTime(),
    );
    if (tokenCount >= MAX_UNEXPIRED_DELETION_LINKS) {
      return null;
    }
    const token = generateToken();
    await insertDeletionToken(transaction, {
      tokenHash: hashToken(token),
      userId,
      expiresAt: getExpiryTime(
        context,
        DELETION_LINK_LIFETIME_MINUTES * MINUTE_MS,
      ),
    });
    return token;
  });
}

/** Sends nothing if no token is issued. */
export async function sendDeletionLink(
  context: ServiceContext,
  email: string,
  language: Language,
): Promise<void> {
  const token = await issueDeletionToken(context, email);
  if (!token) {
    return;
  }
  // Browsers do not send the fragment, so the token reaches no access log.
  const link = `${context.publicUrl}/${CONFIRMATION_PAGE_NAME}?language=${language}#token=${token}`;
  try {
    await context.mailer.sendMail(
      email,
      renderLinkMail(link, language, DELETION_TEXT[language].mail),
    );
  } catch (error) {
    // An undelivered link must not count toward MAX_UNEXPIRED_DELETION_LINKS.
    await revokeDeletionToken(context.database, hashToken(token));
    throw error;
  }
}

/** Returns false if `token` is unknown or expired. The account's tokens are deleted with it. */
export async function deleteAccountByToken(
  context: ServiceContext,
  token: string,
): Promise<boolean> {
  const userId = await findTokenUserId(
    context.database,
    hashToken(token),
    context.getCurrentTime(),
  );
  if (userId) {
    await deleteAccount(context, userId);
  }
  return userId !== null;
}
