import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { fastify } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { AppleSettings } from '../../src/apple/AppleClient';

type FormFields = Record<string, string>;

const BUNDLE_ID = 'app.hexmile';
const TEAM_ID = 'TEAM123456';
const SIGNING_KEY_ID = 'signing-key';

export type FakeAppleServer = Awaited<ReturnType<typeof startFakeAppleServer>>;

export function generateSigningKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** Serves Apple's key, token and revocation endpoints locally, and checks the client secret. */
export async function startFakeAppleServer() {
  const signingKeys = generateSigningKeys();
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map<string, string>();
  const state = { isAvailable: true, revokedTokens: [] as string[] };

  function signIdentityToken(
    claims: JWTPayload,
    privateKey: KeyObject = signingKeys.privateKey,
  ) {
    return new SignJWT({
      iss: origin,
      aud: BUNDLE_ID,
      exp: Date.now() / 1000 + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(privateKey);
  }

  async function verifyClientSecret(form: FormFields) {
    await jwtVerify(form.client_secret!, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: form.client_id,
      audience: origin,
    });
  }

  const app = fastify();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
  );
  app.addHook('onRequest', async (_request, reply) =>
    state.isAvailable ? undefined : reply.status(503).send(),
  );
  app.get('/auth/keys', async () => ({
    keys: [
      {
        ...signingKeys.publicKey.export({ format: 'jwk' }),
        kid: SIGNING_KEY_ID,
        alg: 'RS256',
      },
    ],
  }));
  app.post<{ Body: FormFields }>('/auth/token', async ({ body }, reply) => {
    await verifyClientSecret(body);
    const subject = subjectsByCode.get(body.code!);
    subjectsByCode.delete(body.code!);
    return subject
      ? {
          refresh_token: `refresh-${subject}`,
          id_token: await signIdentityToken({ sub: subject }),
        }
      : reply.status(400).send({ error: 'invalid_grant' });
  });
  app.post<{ Body: FormFields }>('/auth/revoke', async ({ body }) => {
    await verifyClientSecret(body);
    state.revokedTokens.push(body.token!);
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const settings: AppleSettings = {
    origin,
    bundleId: BUNDLE_ID,
    teamId: TEAM_ID,
    keyId: 'KEY1234567',
    privateKey: clientKeys.privateKey,
  };
  return {
    settings,
    state,
    signIdentityToken,
    issueAuthorizationCode(subject: string): string {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    close: () => app.close(),
  };
}
