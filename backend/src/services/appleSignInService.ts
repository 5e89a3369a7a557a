import type { ParsedRouteRequest, SignInResult } from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { createCredentialError, type AppleClient } from '../apple/AppleClient';
import { runSharedTransaction } from '../database/transactions';
import {
  consumeAppleNonce,
  insertAppleNonce,
} from '../repositories/signInRepository';
import { getExpiryTime, type ServiceContext } from './serviceContext';
import { createSession } from './sessionService';
import { generateToken, hashToken } from './tokens';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

function requireAppleClient({ appleClient }: ServiceContext): AppleClient {
  if (!appleClient) {
    throw new ApiError(
      'not_found',
      'Sign in with Apple is not configured on this server',
    );
  }
  return appleClient;
}

export async function createAppleNonce(
  context: ServiceContext,
): Promise<string> {
  requireAppleClient(context);
  const nonce = generateToken();
  await insertAppleNonce(
    context.database,
    hashToken(nonce),
    getExpiryTime(context, NONCE_LIFETIME_MS),
  );
  return nonce;
}

export async function signInWithApple(
  context: ServiceContext,
  {
    identityToken,
    authorizationCode,
    nonce,
  }: ParsedRouteRequest<'signInWithApple'>['body'],
): Promise<SignInResult> {
  const appleClient = requireAppleClient(context);
  const identity = await appleClient.verifyIdentityToken(identityToken);
  const nonceHash = hashToken(nonce);
  const isNonceValid =
    identity.nonce === nonceHash &&
    (await consumeAppleNonce(
      context.database,
      nonceHash,
      context.getCurrentTime(),
    ));
  if (!isNonceValid) {
    throw createCredentialError(
      'nonce',
      'is expired, already used or not in identityToken',
    );
  }
  // Account deletion needs the refresh token to revoke the authorization.
  const grant = await appleClient.exchangeAuthorizationCode(authorizationCode);
  if (grant.subject !== identity.subject) {
    throw createCredentialError(
      'authorizationCode',
      'belongs to another user than identityToken',
    );
  }
  return runSharedTransaction(context.database, transaction =>
    createSession(context, transaction, {
      appleSubject: identity.subject,
      appleRefreshToken: grant.refreshToken,
      email: identity.email,
    }),
  );
}
