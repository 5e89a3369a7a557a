import type { KeyObject } from 'node:crypto';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { SECOND_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { readVerifiedEmail } from './appleEmail';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const CLIENT_SECRET_LIFETIME = '5 minutes';

const grantSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

export interface AppleSettings {
  /** The token issuer and the base URL of its endpoints. */
  origin: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function createCredentialError(
  field: string,
  description: string,
): ApiError {
  return new ApiError('invalid_apple_credential', `${field}: ${description}`, {
    field,
  });
}

function throwAppleUnavailable(cause: unknown): never {
  throw new ApiError(
    'service_unavailable',
    'Sign in with Apple is unavailable',
    { cause },
  );
}

/** A client of the Sign in with Apple REST API. */
export class AppleClient {
  private readonly keySet: JWTVerifyGetKey;

  constructor(private readonly settings: AppleSettings) {
    this.keySet = createRemoteJWKSet(new URL('/auth/keys', settings.origin), {
      timeoutDuration: REQUEST_TIMEOUT_MS,
    });
  }

  /** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
  async verifyIdentityToken(
    identityToken: string,
  ): Promise<{ subject: string; email: string | null; nonce: unknown }> {
    // An unknown key ID is the token's fault. Any other failure to get a key is an outage.
    const getKey: JWTVerifyGetKey = async (header, token) => {
      try {
        return await this.keySet(header, token);
      } catch (error) {
        if (
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys
        ) {
          throw error;
        }
        return throwAppleUnavailable(error);
      }
    };
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer: this.settings.origin,
        audience: this.settings.bundleId,
        requiredClaims: ['sub', 'exp'],
      });
      return {
        subject: payload.sub!,
        email: readVerifiedEmail(payload),
        nonce: payload.nonce,
      };
    } catch (error) {
      throw error instanceof errors.JOSEError
        ? createCredentialError('identityToken', error.message)
        : error;
    }
  }

  async exchangeAuthorizationCode(
    code: string,
  ): Promise<{ subject: string | undefined; refreshToken: string }> {
    const body = await this.postForm('/auth/token', {
      grant_type: 'authorization_code',
      code,
    });
    const grant = grantSchema.parse(JSON.parse(body));
    return {
      subject: decodeJwt(grant.id_token).sub,
      refreshToken: grant.refresh_token,
    };
  }

  async revokeRefreshToken(token: string): Promise<void> {
    await this.postForm('/auth/revoke', {
      token,
      token_type_hint: 'refresh_token',
    });
  }

  private createClientSecret(): Promise<string> {
    const { origin, bundleId, teamId, keyId, privateKey } = this.settings;
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(origin)
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(privateKey);
  }

  /** Returns the body of a successful response. */
  private async postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const response = await fetch(`${this.settings.origin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: this.settings.bundleId,
        client_secret: await this.createClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(throwAppleUnavailable);
    const body = await response.text().catch(throwAppleUnavailable);
    if (response.ok) {
      return body;
    }
    if (body.includes('"invalid_grant"')) {
      throw createCredentialError(
        'authorizationCode',
        'is expired or already used',
      );
    }
    return throwAppleUnavailable(
      new Error(`Apple's ${path} returned status ${response.status}: ${body}`),
    );
  }
}
