import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  SIGN_IN_PATH,
  type Language,
  type SignInResult,
} from '../../../common/api';
import { MINUTE_MS, SECOND_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { runSharedTransaction, runTransaction } from '../database/transactions';
import { renderSignInMail } from '../templates/signInMail';
import {
  consumeSignInToken,
  insertSignInToken,
  lockSignInTokens,
} from '../repositories/signInRepository';
import { getExpiryTime, type ServiceContext } from './serviceContext';
import { createSession } from './sessionService';
import { generateToken, hashToken } from './tokens';

/** Limits the mails that strangers can cause one address to receive, across all instances. */
const MAX_UNUSED_LINKS_PER_EMAIL = 5;

function issueSignInToken(
  context: ServiceContext,
  email: string,
): Promise<string> {
  return runTransaction(context.database, async transaction => {
    const now = context.getCurrentTime();
    const unusedTokens = await lockSignInTokens(transaction, email, now);
    if (unusedTokens.length >= MAX_UNUSED_LINKS_PER_EMAIL) {
      const retryAfterMs = unusedTokens[0]!.expiresAt.getTime() - now.getTime();
      throw new ApiError(
        'rate_limited',
        `email already has ${MAX_UNUSED_LINKS_PER_EMAIL} unused sign-in links`,
        {
          retryAfterS: Math.ceil(retryAfterMs / SECOND_MS),
        },
      );
    }
    const token = generateToken();
    await insertSignInToken(transaction, {
      tokenHash: hashToken(token),
      email,
      expiresAt: getExpiryTime(
        context,
        SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS,
      ),
    });
    return token;
  });
}

/** Behaves the same whether or not `email` has an account. */
export async function sendSignInLink(
  context: ServiceContext,
  email: string,
  language: Language,
): Promise<void> {
  const token = await issueSignInToken(context, email);
  // Browsers do not send the fragment, so a mail scanner that opens the link cannot consume it.
  const link = `${context.publicUrl}${SIGN_IN_PATH}#token=${token}`;
  try {
    await context.mailer.sendMail(email, renderSignInMail(link, language));
  } catch (error) {
    // An undelivered link must not count toward MAX_UNUSED_LINKS_PER_EMAIL.
    await consumeSignInToken(
      context.database,
      email,
      hashToken(token),
      context.getCurrentTime(),
    );
    throw error;
  }
}

export function verifySignInLink(
  context: ServiceContext,
  email: string,
  token: string,
): Promise<SignInResult> {
  return runSharedTransaction(context.database, async transaction => {
    const isValid = await consumeSignInToken(
      transaction,
      email,
      hashToken(token),
      context.getCurrentTime(),
    );
    if (!isValid) {
      throw new ApiError(
        'invalid_sign_in_link',
        'token is expired, already used or not issued for email',
        {
          field: 'token',
        },
      );
    }
    return createSession(context, transaction, { email });
  });
}
