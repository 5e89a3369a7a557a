import { createHash } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { AppleClient } from '../../src/apple/AppleClient';
import { startFakeAppleServer, type FakeAppleServer } from './fakeAppleServer';
import type { setUpTestServer } from './setUpTestServer';

export const APPLE_SUBJECT = '001234.apple-user';

/** Registers the hooks that connect `server` to a fake Apple server. */
export function setUpAppleSignIn(server: ReturnType<typeof setUpTestServer>) {
  let appleServer: FakeAppleServer;

  beforeAll(async () => {
    appleServer = await startFakeAppleServer();
  });

  beforeEach(() => {
    Object.assign(appleServer.state, { isAvailable: true, revokedTokens: [] });
    server.context.appleClient = new AppleClient(appleServer.settings);
  });

  afterAll(() => appleServer.close());

  /** `claims` override those of the identity token. */
  async function createCredential(
    claims: JWTPayload = {},
    subject = APPLE_SUBJECT,
  ) {
    const { nonce } = await server.createClient().callRoute('createAppleNonce');
    return {
      nonce,
      identityToken: await appleServer.signIdentityToken({
        sub: subject,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      }),
      authorizationCode: appleServer.issueAuthorizationCode(subject),
    };
  }

  return {
    getAppleServer: () => appleServer,
    createCredential,
    signIn: async (claims?: JWTPayload, subject?: string) =>
      server.createClient().callRoute('signInWithApple', {
        body: await createCredential(claims, subject),
      }),
  };
}
